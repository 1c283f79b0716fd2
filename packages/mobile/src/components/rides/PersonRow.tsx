// A driver or passenger: initials, name and a line of detail.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import type { RideUser } from '../../services/generated';
import { spacing } from '../../theme';
import { Avatar, Column, Row, Text } from '../common';

interface PersonRowProps {
  person: Pick<RideUser, 'displayName' | 'companyName'>;
  /** Defaults to the company. */
  detail?: string;
  /** Beside the name, or below it with large text. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function PersonRow({ person, detail, badge, trailing }: PersonRowProps) {
  const isLargeText = useIsLargeText();
  const subtitle = detail || person.companyName;
  return (
    <Row gap="md">
      {!isLargeText && <Avatar name={person.displayName} size={40} />}
      <Column gap="none" fill>
        <Text variant="bodyStrong">{person.displayName}</Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        {isLargeText && !!badge && <Row style={styles.badge}>{badge}</Row>}
      </Column>
      {!isLargeText && badge}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ badge: { paddingTop: spacing.xs } });
