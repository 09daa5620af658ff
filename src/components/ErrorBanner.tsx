import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from './Banner';

interface ErrorBannerProps {
  text: string;
  onRetry?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ErrorBanner({ text, onRetry, style }: ErrorBannerProps) {
  const { t } = useTranslation();
  return (
    <Banner
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      icon={CircleAlert}
      style={style}
      text={text}
      tone="danger"
    />
  );
}
