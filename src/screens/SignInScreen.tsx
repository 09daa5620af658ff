import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectAuth } from '../auth/authSlice';
import { EntryLayout } from '../auth/components/EntryLayout';
import { signIn } from '../auth/sessionThunks';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ErrorBanner } from '../components/ErrorBanner';
import { describeErrorCode } from '../i18n/describeError';
import { TextBubble } from '../messages/components/TextBubble';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { spacing } from '../theme';

export function SignInScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { signInStatus, signInErrorCode } = useAppSelector(selectAuth);
  return (
    <EntryLayout
      description={t('auth.tagline')}
      illustration={
        <View aria-hidden style={styles.sampleChat}>
          <View style={styles.question}>
            <TextBubble text={t('auth.sampleQuestion')} tone="incoming" />
          </View>
          <View style={styles.answer}>
            <TextBubble text={t('auth.sampleAnswer')} tone="own" />
          </View>
        </View>
      }
      title={t('auth.appName')}
    >
      {signInStatus === 'cancelled' && (
        <Banner icon={Info} text={t('auth.cancelled')} tone="neutral" />
      )}
      {signInStatus === 'expired' && <Banner icon={Info} text={t('auth.expired')} tone="warning" />}
      {signInStatus === 'deletionRequested' && (
        <Banner icon={CircleCheck} text={t('settings.deletion.requested')} tone="success" />
      )}
      {signInStatus === 'failed' && (
        <ErrorBanner text={t('auth.failed', { reason: describeErrorCode(signInErrorCode) })} />
      )}
      <Button
        isLoading={signInStatus === 'inProgress'}
        label={t('auth.signIn')}
        onPress={() => void dispatch(signIn())}
      />
    </EntryLayout>
  );
}

const styles = StyleSheet.create({
  sampleChat: { gap: spacing.md },
  question: { alignItems: 'flex-start' },
  answer: { alignItems: 'flex-end' },
});
