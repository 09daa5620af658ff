import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  onRestart: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashNotice onRestart={this.props.onRestart} />
    ) : (
      this.props.children
    );
  }
}

function CrashNotice({ onRestart }: Pick<ErrorBoundaryProps, 'onRestart'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        action={{ label: t('common.crash.restart'), onPress: onRestart }}
        description={t('common.crash.description')}
        icon={TriangleAlert}
        title={t('common.crash.title')}
        tone="danger"
      />
    </Screen>
  );
}
