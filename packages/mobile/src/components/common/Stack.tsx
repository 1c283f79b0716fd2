// Flex containers with a gap from the spacing scale.
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Column({ gap = 'sm', fill, style, ...viewProps }: StackProps) {
  return (
    <View
      style={[
        gap !== 'none' && { gap: spacing[gap] },
        fill && styles.fill,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({ wrap, spread, style, ...stackProps }: RowProps) {
  return (
    <Column
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
