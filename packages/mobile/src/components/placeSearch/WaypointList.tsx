// Tappable rows of places.
import { View } from 'react-native';
import type { Waypoint } from '../../helpers/waypoint';
import { ListRow } from '../common';
import { waypointIcons } from './waypointIcons';

interface WaypointListProps {
  waypoints: Waypoint[];
  onSelect: (waypoint: Waypoint) => void;
}

export function WaypointList({ waypoints, onSelect }: WaypointListProps) {
  return (
    <View>
      {waypoints.map((waypoint, index) => (
        <ListRow
          key={`${index}:${waypoint.name}`}
          icon={waypointIcons[waypoint.kind]}
          title={waypoint.name}
          subtitle={waypoint.address}
          divider={index < waypoints.length - 1}
          onPress={() => onSelect(waypoint)}
        />
      ))}
    </View>
  );
}
