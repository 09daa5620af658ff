import { StyleSheet, Text as NativeText } from 'react-native';

import type { MatchSegment } from '../../api/searchApi';
import { createThemedStyles, fontFamilies } from '../../theme';

interface HighlightedTextProps {
  segments: MatchSegment[];
}

/** Renders inside a `Text`, and inherits its size. */
export function HighlightedText({ segments }: HighlightedTextProps) {
  const styles = useStyles();
  return segments.map(({ text, is_match }, index) => (
    <NativeText key={index} style={is_match && styles.match}>
      {text}
    </NativeText>
  ));
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    match: {
      backgroundColor: colors.accentSoft,
      color: colors.accent,
      fontFamily: fontFamilies.bold,
    },
  })
);
