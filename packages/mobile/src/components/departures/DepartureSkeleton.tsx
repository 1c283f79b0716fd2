// Placeholders in the shape of the board's rows.
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column, Row, Skeleton, SkeletonGroup } from '../common';

const HEADSIGN_WIDTHS = ['70%', '55%', '80%', '60%', '75%', '50%'] as const;

export function DepartureSkeleton() {
  return (
    <SkeletonGroup>
      {HEADSIGN_WIDTHS.map(width => (
        <Row key={width} gap="lg" style={styles.row}>
          <Skeleton width={50} height={26} />
          <Column fill>
            <Skeleton width={width} />
            <Skeleton width="40%" height={12} />
          </Column>
          <Skeleton width={52} height={22} />
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.md },
});
