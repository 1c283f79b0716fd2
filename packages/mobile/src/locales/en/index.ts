// All English texts, by feature.
import { common } from './common';
import { placeSearch } from './placeSearch';
import { plan } from './plan';
import { routeDetail } from './routeDetail';

export const en = {
  common,
  placeSearch,
  plan,
  routeDetail,
};
