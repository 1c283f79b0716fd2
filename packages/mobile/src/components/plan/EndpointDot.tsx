// The symbols for the start and the destination, shared by the search card and the map.
import { View } from 'react-native';
import { createStyles, radii } from '../../theme';

export type Endpoint = 'from' | 'to';

export function EndpointDot({ endpoint }: { endpoint: Endpoint }) {
  const styles = useStyles();
  return <View style={[styles.dot, styles[endpoint]]} />;
}

const useStyles = createStyles(({ colors }) => ({
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
  from: { borderWidth: 3, borderColor: colors.text },
  to: { borderWidth: 5, borderColor: colors.primary },
}));
