// All English texts, by feature.
import { common } from './common';
import { departures } from './departures';
import { map } from './map';
import { onboarding } from './onboarding';
import { placeSearch } from './placeSearch';
import { plan } from './plan';
import { profile } from './profile';
import { routeDetail } from './routeDetail';
import { signIn } from './signIn';
import { support } from './support';

export const en = {
  common,
  departures,
  map,
  onboarding,
  placeSearch,
  plan,
  profile,
  routeDetail,
  signIn,
  support,
};
