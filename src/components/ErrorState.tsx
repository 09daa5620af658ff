import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  description: string;
  onRetry: () => void;
}

export function ErrorState({ title, description, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      action={{ label: t('common.retry'), onPress: onRetry }}
      description={description}
      icon={TriangleAlert}
      title={title}
      tone="danger"
    />
  );
}
