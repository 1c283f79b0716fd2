// All German texts, by feature.
import type { en } from '../en';
import { common } from './common';
import { departures } from './departures';
import { map } from './map';
import { placeSearch } from './placeSearch';
import { plan } from './plan';
import { routeDetail } from './routeDetail';

export const de: typeof en = {
  common,
  departures,
  map,
  placeSearch,
  plan,
  routeDetail,
};
