// The icon of each travel mode and vehicle kind.
import Bike from 'lucide-react-native/icons/bike';
import BusFront from 'lucide-react-native/icons/bus-front';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import Users from 'lucide-react-native/icons/users';

export const modeIcons = {
  walk: Footprints,
  transit: TramFront,
  bike: Bike,
  car: Car,
  ride: Users,
  tram: TramFront,
  bus: BusFront,
  rail: TrainFront,
};
