// All German texts, by feature.
import type { en } from '../en';
import { common } from './common';
import { placeSearch } from './placeSearch';

export const de: typeof en = {
  common,
  placeSearch,
};
