// All English texts, by feature.
import { common } from './common';
import { placeSearch } from './placeSearch';

export const en = {
  common,
  placeSearch,
};
