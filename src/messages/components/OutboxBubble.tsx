import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { describeErrorCode } from '../../i18n/describeError';
import { OutboxAttachments } from '../../media/components/OutboxAttachments';
import { messageDiscarded, retryRequested, type OutboxItem } from '../../outbox/outboxSlice';
import { useAppDispatch } from '../../state/hooks';
import { spacing } from '../../theme';
import { useTimeFormats } from '../../time/timeFormats';
import { summarizeContent } from '../messageSummary';
import { BubbleFooter, FooterIcon, FooterText } from './BubbleFooter';
import { BubbleLayout } from './BubbleLayout';
import { TextBubble } from './TextBubble';

interface OutboxBubbleProps {
  item: OutboxItem;
  startsGroup: boolean;
  onLongPress: (item: OutboxItem) => void;
}

export const OutboxBubble = memo(function OutboxBubble({
  item,
  startsGroup,
  onLongPress,
}: OutboxBubbleProps) {
  const { t } = useTranslation();
  const time = useTimeFormats().formatClockTime(item.createdAt);
  const tone = item.isNote ? 'note' : 'own';
  return (
    <BubbleLayout
      accessibilityLabel={[t('common.you'), time, summarizeContent(item.body, item.files[0])].join(
        ', '
      )}
      attachments={item.files.length > 0 && <OutboxAttachments item={item} />}
      footer={
        item.status === 'pending' ? (
          <BubbleFooter>
            <FooterText parts={[time]} />
            <FooterIcon icon={Clock} label={t('messages.pending')} />
          </BubbleFooter>
        ) : (
          <SendFailure item={item} />
        )
      }
      onLongPress={() => onLongPress(item)}
      startsGroup={startsGroup}
      text={
        item.body !== '' && (
          <TextBubble
            isContinuation={!startsGroup || item.files.length > 0}
            text={item.body}
            tone={tone}
          />
        )
      }
      tone={tone}
    />
  );
});

function SendFailure({ item: { clientId, errorCode, status } }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      <Text color="danger" role="alert" style={styles.reason} variant="caption">
        {t('messages.notSent', { reason: describeErrorCode(errorCode) })}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t('messages.discard')}
          onPress={() => dispatch(messageDiscarded({ clientId }))}
          size="compact"
          variant="secondary"
        />
        {status === 'failed' && (
          <Button
            icon={RotateCw}
            label={t('messages.tapToRetry')}
            onPress={() => dispatch(retryRequested({ clientId }))}
            size="compact"
            variant="danger"
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { maxWidth: '85%', paddingHorizontal: spacing.xs, textAlign: 'right' },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
});
