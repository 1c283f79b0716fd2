// The first line of Ride detail: the day and time, and the state beside them.
import type { ReactNode } from 'react';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Row, Text } from '../common';

export function RideHeading({ at, badge }: { at: string; badge: ReactNode }) {
  const { formatDayAndTime } = useFormatters();
  return (
    <Row wrap spread>
      <Text variant="title" role="heading" tabular>
        {formatDayAndTime(at)}
      </Text>
      {badge}
    </Row>
  );
}
