import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { useSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../state/hooks';
import { COMPACT_FONT_SCALE, createThemedStyles, sizes, spacing } from '../../theme';
import { summarizeMessage } from '../messageSummary';
import { selectPinnedMessages } from '../threadSelectors';
import { PinnedSheet } from './PinnedSheet';

interface PinnedBarProps {
  conversationId: string;
  onSelect: (sequence: number) => void;
}

export function PinnedBar({ conversationId, onSelect }: PinnedBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet();
  const pins = useAppSelector(state => selectPinnedMessages(state, conversationId));
  const [latestPin] = pins;
  const countLabel = t('messages.pins.count', { count: pins.length });
  return (
    <>
      {latestPin && (
        <Touchable
          aria-label={`${countLabel}, ${summarizeMessage(latestPin)}`}
          onPress={sheet.open}
          style={styles.bar}
        >
          <Icon color="accent" icon={Pin} size={16} />
          <Text
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            numberOfLines={1}
            style={styles.summary}
          >
            {summarizeMessage(latestPin)}
          </Text>
          <Text color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="caption">
            {countLabel}
          </Text>
          <Icon color="textMuted" icon={ChevronRight} size={16} />
        </Touchable>
      )}
      <PinnedSheet controller={sheet} onSelect={onSelect} pins={pins} />
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderBottomColor: colors.border,
      borderBottomWidth: 1,
      flexDirection: 'row',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
    },
    summary: { flex: 1, textAlign: 'left' },
  })
);
