// One line of a timeline segment: a small icon and a short text.
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { Icon, Row, Text, type IconComponent } from '../common';

interface SegmentNoteProps {
  icon: IconComponent;
  text: string;
  color?: ColorName;
}

export function SegmentNote({
  icon,
  text,
  color = 'secondaryText',
}: SegmentNoteProps) {
  return (
    <Row>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="secondary" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
