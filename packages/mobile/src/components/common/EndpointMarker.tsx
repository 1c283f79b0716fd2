// The map marker of a ride's first stop, or of any trip's destination.
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { createStyles, radii } from '../../theme';
import { Icon } from './Icon';

export function EndpointMarker({ endpoint }: { endpoint: 'from' | 'to' }) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles[endpoint]]}>
      {endpoint === 'from' ? (
        <Icon icon={MapPin} size={14} color="card" />
      ) : (
        <Icon icon={Flag} size={14} color="onPrimary" filled />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    padding: 6,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.card,
  },
  from: { backgroundColor: colors.text },
  to: { backgroundColor: colors.primary },
}));
