// A decorative trip from home to work, drawn like a route's timeline.
import { Fragment } from 'react';
import { View } from 'react-native';
import { createStyles, radii, useTheme } from '../../theme';
import { Icon, IconCircle, modeIcons, Row } from '../common';
import { waypointIcons } from '../placeSearch/waypointIcons';

const VEHICLES = ['bike', 'tram', 'ride'] as const;

export function CommuteIllustration() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap="xs" style={styles.trip}>
      <IconCircle icon={waypointIcons.home} />
      {VEHICLES.map(vehicle => (
        <Fragment key={vehicle}>
          <View style={styles.line} />
          <View style={[styles.vehicle, { backgroundColor: colors[vehicle] }]}>
            <Icon icon={modeIcons[vehicle]} size={16} color="background" />
          </View>
        </Fragment>
      ))}
      <View style={styles.line} />
      <IconCircle icon={waypointIcons.work} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  trip: { width: '100%', maxWidth: 280 },
  line: {
    flex: 1,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.strongBorder,
  },
  vehicle: { padding: 7, borderRadius: radii.full },
}));
