import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { createThemedStyles, spacing } from '../../theme';

interface MessageQuoteProps {
  text: string;
}

/** Identifies the message that a sheet acts on. */
export function MessageQuote({ text }: MessageQuoteProps) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text color="textSecondary" numberOfLines={3}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    quote: {
      borderLeftColor: colors.accent,
      borderLeftWidth: 3,
      paddingLeft: spacing.md,
      paddingVertical: 2,
    },
  })
);
