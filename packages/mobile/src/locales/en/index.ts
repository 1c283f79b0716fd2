// All English texts, by feature.
import { chat } from './chat';
import { common } from './common';
import { departures } from './departures';
import { map } from './map';
import { offerForm } from './offerForm';
import { onboarding } from './onboarding';
import { placeSearch } from './placeSearch';
import { plan } from './plan';
import { profile } from './profile';
import { rideAlerts } from './rideAlerts';
import { rideDetail } from './rideDetail';
import { rides } from './rides';
import { routeDetail } from './routeDetail';
import { signIn } from './signIn';
import { support } from './support';

export const en = {
  chat,
  common,
  departures,
  map,
  offerForm,
  onboarding,
  placeSearch,
  plan,
  profile,
  rideAlerts,
  rideDetail,
  rides,
  routeDetail,
  signIn,
  support,
};
