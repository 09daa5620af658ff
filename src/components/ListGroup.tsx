import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Card } from './Card';

interface ListGroupProps {
  children: ReactNode;
}

/** A card of `ListRow` children with a divider between each two. */
export function ListGroup({ children }: ListGroupProps) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).flatMap((row, index) =>
        index === 0 ? [row] : [<View key={`divider-${index}`} style={styles.divider} />, row]
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    group: { paddingVertical: 0 },
    divider: { backgroundColor: colors.border, height: 1 },
  })
);
