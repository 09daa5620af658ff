import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../native/services';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, spacing } from '../../theme';
import type { AttachmentProblem } from '../attachmentThunks';
import { describeProblems } from '../problemDescriptions';

const DETAIL_TEXT_PROPS = {
  color: 'textSecondary',
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  variant: 'caption',
} as const;

interface AttachmentProblemsProps {
  problems: AttachmentProblem[];
  onDismiss: () => void;
}

export function AttachmentProblems({ problems, onDismiss }: AttachmentProblemsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { links } = useServices();
  const descriptions = describeProblems(problems);
  useAnnouncement(descriptions.map(({ title }) => title).join('. '));
  return (
    <View role="alert" style={styles.notice}>
      <View style={styles.icon}>
        <Icon color="danger" icon={CircleAlert} size={18} />
      </View>
      <View style={styles.descriptions}>
        {descriptions.map(({ title, hint, fileNames }) => (
          <View key={title} style={styles.description}>
            <Text color="danger" maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="control">
              {title}
            </Text>
            {fileNames.length > 0 && (
              <Text {...DETAIL_TEXT_PROPS} numberOfLines={1} weight="semibold">
                {fileNames.join(', ')}
              </Text>
            )}
            {hint !== null && <Text {...DETAIL_TEXT_PROPS}>{hint}</Text>}
          </View>
        ))}
        {problems.some(({ reason }) => reason === 'denied') && (
          <Button
            label={t('common.openSettings')}
            onPress={() => void links.openSettings()}
            size="compact"
            style={styles.action}
            variant="secondary"
          />
        )}
      </View>
      <IconButton icon={X} label={t('common.dismiss')} onPress={onDismiss} />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    notice: {
      backgroundColor: colors.dangerSoft,
      borderRadius: radii.field,
      flexDirection: 'row',
      marginHorizontal: spacing.md,
      marginTop: spacing.md,
    },
    icon: { padding: spacing.md, paddingRight: spacing.sm },
    descriptions: { flex: 1, gap: spacing.sm, paddingVertical: spacing.md },
    description: { gap: 2 },
    action: { alignSelf: 'flex-start' },
  })
);
