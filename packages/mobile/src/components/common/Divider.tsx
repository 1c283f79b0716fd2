// A horizontal hairline.
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
