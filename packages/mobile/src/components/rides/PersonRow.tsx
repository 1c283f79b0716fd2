// A driver or passenger: initials, name and a line of detail.
import type { ReactNode } from 'react';
import type { RideUser } from '../../services/generated';
import { Avatar, Column, Row, Text } from '../common';

interface PersonRowProps {
  person: RideUser;
  /** Defaults to the company. */
  detail?: string;
  trailing?: ReactNode;
}

export function PersonRow({ person, detail, trailing }: PersonRowProps) {
  const subtitle = detail || person.companyName;
  return (
    <Row gap="md">
      <Avatar name={person.displayName} size={40} />
      <Column gap="none" fill>
        <Text variant="bodyStrong">{person.displayName}</Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
      </Column>
      {trailing}
    </Row>
  );
}
