import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Message } from '../../api/messageApi';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useActiveStore } from '../../stores/activeStore';
import { useAgentNames } from '../../stores/memberQueries';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, sizes, spacing } from '../../theme';
import { useMessageChange } from '../useMessageChange';

const CHIP_HEIGHT = 26;
const VERTICAL_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

interface ReactionChipsProps {
  message: Message;
}

export function ReactionChips({ message }: ReactionChipsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { agent } = useActiveStore();
  const getAgentName = useAgentNames();
  const requestChange = useMessageChange();

  return [...new Set(message.reactions.map(({ emoji }) => emoji))].map(emoji => {
    const agentIds = message.reactions
      .filter(item => item.emoji === emoji)
      .map(item => item.agent_id);
    const isOwn = agentIds.includes(agent.id);
    return (
      <Touchable
        aria-checked={isOwn}
        aria-label={t('messages.reactionLabel', {
          emoji,
          names: agentIds.map(getAgentName).join(', '),
        })}
        hitSlop={{ bottom: VERTICAL_HIT_SLOP, top: VERTICAL_HIT_SLOP }}
        key={emoji}
        onPress={() => void requestChange(message.id, { kind: 'reaction', emoji, isAdded: !isOwn })}
        role="checkbox"
        style={[styles.chip, isOwn && styles.ownChip]}
      >
        <Text
          color={isOwn ? 'accent' : 'textSecondary'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          variant="control"
        >
          {`${emoji} ${agentIds.length}`}
        </Text>
      </Touchable>
    );
  });
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    chip: {
      alignItems: 'center',
      backgroundColor: colors.surfaceRaised,
      borderColor: colors.surfaceRaised,
      borderRadius: radii.full,
      borderWidth: 1,
      justifyContent: 'center',
      minHeight: CHIP_HEIGHT,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
    },
    ownChip: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  })
);
