// All English texts, by feature.
import { common } from './common';
import { departures } from './departures';
import { map } from './map';
import { placeSearch } from './placeSearch';
import { plan } from './plan';
import { routeDetail } from './routeDetail';

export const en = {
  common,
  departures,
  map,
  placeSearch,
  plan,
  routeDetail,
};
