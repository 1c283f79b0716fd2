// The map marker of the user's position.
import { View } from 'react-native';
import { createStyles, floatingShadow, lightTheme, radii } from '../../theme';

export function PositionDot() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  halo: {
    padding: 9,
    borderRadius: radii.full,
    backgroundColor: `${colors.primary}2E`,
  },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: lightTheme.colors.card,
    backgroundColor: colors.primary,
    ...floatingShadow,
  },
}));
