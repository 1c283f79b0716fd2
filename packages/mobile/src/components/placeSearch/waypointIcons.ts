// The icon of each kind of waypoint.
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Star from 'lucide-react-native/icons/star';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { WaypointKind } from '../../helpers/waypoint';
import type { IconComponent } from '../common';

export const waypointIcons: Record<WaypointKind, IconComponent> = {
  currentLocation: Navigation,
  home: House,
  work: Briefcase,
  saved: Star,
  station: TramFront,
  address: MapPin,
};
