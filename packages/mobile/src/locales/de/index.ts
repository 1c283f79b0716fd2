// All German texts, by feature.
import type { en } from '../en';
import { common } from './common';
import { placeSearch } from './placeSearch';
import { plan } from './plan';
import { routeDetail } from './routeDetail';

export const de: typeof en = {
  common,
  placeSearch,
  plan,
  routeDetail,
};
