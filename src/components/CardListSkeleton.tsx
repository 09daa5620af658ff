import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme';
import { Card } from './Card';
import { Skeleton, SkeletonBlock } from './Skeleton';

const TITLE_WIDTHS = ['46%', '58%', '38%', '52%', '42%'] as const;

interface CardListSkeletonProps {
  leading?: 'avatar' | 'tile';
  hasBadge?: boolean;
}

export function CardListSkeleton({ leading, hasBadge = false }: CardListSkeletonProps) {
  return (
    <Skeleton style={styles.list}>
      {TITLE_WIDTHS.map(width => (
        <Card key={width} style={styles.card}>
          {leading && (
            <SkeletonBlock
              borderRadius={leading === 'avatar' ? radii.full : radii.field}
              height={44}
              width={44}
            />
          )}
          <View style={styles.lines}>
            <SkeletonBlock height={16} width={width} />
            <SkeletonBlock height={14} width="86%" />
            {hasBadge && <SkeletonBlock height={20} width={52} />}
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm, paddingVertical: 2 },
});
