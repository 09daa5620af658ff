import type { MatchSegment } from '../../api/searchApi';
import { Text } from '../../components/Text';
import { useColors, type TextVariant } from '../../theme';

interface HighlightedTextProps {
  segments: MatchSegment[];
  /** The variant of the enclosing `Text`. */
  variant?: TextVariant;
}

/** Renders inside a `Text`. */
export function HighlightedText({ segments, variant }: HighlightedTextProps) {
  const colors = useColors();
  return segments.map(({ text, is_match }, index) =>
    is_match ? (
      <Text
        color="accent"
        key={index}
        style={{ backgroundColor: colors.accentSoft }}
        variant={variant}
        weight="bold"
      >
        {text}
      </Text>
    ) : (
      text
    )
  );
}
