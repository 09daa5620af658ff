import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { truncateText } from '../../i18n/truncateText';

/** Longer than two lines, and short enough that a row's layout stays cheap. */
const MAX_PREVIEW_LENGTH = 200;

interface QuickReplySummaryProps {
  title: string;
  text: string;
  lineCount?: number;
}

export function QuickReplySummary({ title, text, lineCount = 1 }: QuickReplySummaryProps) {
  return (
    <View style={styles.summary}>
      <Text
        numberOfLines={lineCount}
        style={[styles.text, styles.title]}
        variant="name"
        weight="bold"
      >
        {title}
      </Text>
      <Text color="textMuted" numberOfLines={lineCount} style={styles.text}>
        {formatPreview(text)}
      </Text>
    </View>
  );
}

export function formatSpokenSummary(title: string, text: string): string {
  return `${title}, ${formatPreview(text)}`;
}

function formatPreview(text: string): string {
  return truncateText(text.replace(/\s+/g, ' '), MAX_PREVIEW_LENGTH);
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2 },
  title: { fontSize: 15 },
  text: { textAlign: 'left' },
});
