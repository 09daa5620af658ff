import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { spacing, useColors } from '../theme';

interface SpinnerProps {
  padding?: number;
}

export function Spinner({ padding = spacing.lg }: SpinnerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.textMuted}
      style={{ padding }}
    />
  );
}
