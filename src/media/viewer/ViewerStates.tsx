import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { Spinner } from '../../components/Spinner';
import { describeErrorCode } from '../../i18n/describeError';
import type { MediaKind } from '../../native/mediaServices';
import { radii, useColors } from '../../theme';

export function LoadingOverlay() {
  const colors = useColors();
  return (
    <View style={[styles.overlay, styles.inert]}>
      <Spinner
        color="textPrimary"
        style={[styles.spinner, { backgroundColor: colors.background }]}
      />
    </View>
  );
}

interface FailureOverlayProps {
  kind: MediaKind;
  errorCode: string;
  onRetry: () => void;
}

export function FailureOverlay({ kind, errorCode, onRetry }: FailureOverlayProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.overlay, styles.transparentToTouches]}>
      <View role="alert">
        <ErrorState
          description={describeErrorCode(errorCode)}
          onRetry={onRetry}
          title={t(`media.viewer.failed.${kind}`)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { inset: 0, justifyContent: 'center', position: 'absolute' },
  spinner: { alignSelf: 'center', borderRadius: radii.full, height: 52, width: 52 },
  inert: { pointerEvents: 'none' },
  transparentToTouches: { pointerEvents: 'box-none' },
});
