// The placeholder for a ride that is loading.
import { radii } from '../../theme';
import { Column, Row, Skeleton } from '../common';

export function RideSkeleton() {
  return (
    <Column gap="lg">
      <Row gap="md">
        <Skeleton width={40} height={40} radius={radii.full} />
        <Column fill>
          <Skeleton width="50%" height={14} />
          <Skeleton width="30%" height={10} />
        </Column>
      </Row>
      <Skeleton width="80%" />
      <Skeleton width="65%" />
    </Column>
  );
}
