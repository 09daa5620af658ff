import Info from 'lucide-react-native/icons/info';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/messageApi';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { Sheet, type SheetController } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';
import { useTimeFormats } from '../../time/timeFormats';
import { useServerTime } from '../../time/useServerTime';
import { MAX_PINNED_MESSAGES } from '../messageRules';
import { summarizeMessage } from '../messageSummary';
import { useMessageChange } from '../useMessageChange';
import { useSenderName } from '../useSenderName';

interface PinnedSheetProps {
  controller: SheetController;
  pins: Message[];
  onSelect: (sequence: number) => void;
}

export function PinnedSheet({ controller, pins, onSelect }: PinnedSheetProps) {
  const { t } = useTranslation();
  const requestChange = useMessageChange();

  async function unpinMessage(message: Message): Promise<void> {
    if (pins.length === 1) {
      controller.close();
    }
    // The toast that explains a failure is behind the sheet.
    if (!(await requestChange(message.id, { kind: 'pin', isPinned: false }))) {
      controller.close();
    }
  }

  return (
    <Sheet controller={controller} title={t('messages.pins.title')}>
      {pins.length >= MAX_PINNED_MESSAGES && (
        <Banner
          icon={Info}
          text={t('messages.pins.limitReached', { count: MAX_PINNED_MESSAGES })}
          tone="warning"
        />
      )}
      {pins.length === 0 ? (
        <Text color="textMuted">{t('messages.pins.empty')}</Text>
      ) : (
        <ListGroup>
          {pins.map(message => (
            <PinnedRow
              key={message.id}
              message={message}
              onPress={() => {
                controller.close();
                onSelect(message.sequence);
              }}
              onUnpin={() => void unpinMessage(message)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

interface PinnedRowProps {
  message: Message;
  onPress: () => void;
  onUnpin: () => void;
}

function PinnedRow({ message, onPress, onUnpin }: PinnedRowProps) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const { formatClockTime, formatDay } = useTimeFormats();
  const origin = `${useSenderName(message)} · ${formatDay(message.created_at, nowMs)}, ${formatClockTime(message.created_at)}`;
  const summary = summarizeMessage(message);
  return (
    <View style={styles.row}>
      <Touchable aria-label={`${summary}, ${origin}`} onPress={onPress} style={styles.message}>
        <Text color="textMuted" numberOfLines={1} variant="caption">
          {origin}
        </Text>
        <Text numberOfLines={3} variant="message">
          {summary}
        </Text>
      </Touchable>
      <IconButton icon={PinOff} label={t('messages.actions.unpin')} onPress={onUnpin} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', marginRight: -spacing.sm },
  message: { flex: 1, gap: 2, paddingVertical: spacing.md },
});
