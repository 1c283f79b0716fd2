// A group of rows or fields under a label in capitals.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { spacing } from '../../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  /** The gap between the children. List rows need none. */
  gap?: keyof typeof spacing | 'none';
  children: ReactNode;
}

export function Section({
  title,
  action,
  gap = 'none',
  children,
}: SectionProps) {
  return (
    <Column gap={gap === 'none' ? 'xs' : 'sm'}>
      <Row spread wrap>
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
