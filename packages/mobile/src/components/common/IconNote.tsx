// A short secondary text after a small icon.
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import type { IconComponent } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Row } from './Stack';
import { Text } from './Text';

interface IconNoteProps {
  icon: IconComponent;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
}

export function IconNote({
  icon,
  text,
  color = 'secondaryText',
  numberOfLines,
}: IconNoteProps) {
  return (
    <Row>
      <InlineIcon icon={icon} size={16} color={color} textVariant="secondary" />
      <Text
        variant="secondary"
        color={color}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
