// All German texts, by feature.
import type { en } from '../en';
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

export const de: typeof en = {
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
