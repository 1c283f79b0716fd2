// The placeholder for a route summary that is loading.
import { Column, Row, Skeleton } from '../common';

export function RouteSkeleton() {
  return (
    <Column gap="md">
      <Row spread>
        <Skeleton width={120} height={22} />
        <Skeleton width={64} height={22} />
      </Row>
      <Row>
        <Skeleton width={32} height={26} />
        <Skeleton width={48} height={26} />
        <Skeleton width={48} height={26} />
      </Row>
      <Skeleton width="55%" height={16} />
    </Column>
  );
}
