// English texts of the place search.
export const placeSearch = {
  placeholder: 'Address, station or place',
  currentLocation: 'Current location',
  locationDenied:
    'Pendlo has no access to your location. Search for an address instead.',
  locationUnavailable:
    'Your location can’t be found right now. Search for an address instead.',
  savedPlaces: 'Saved places',
  recent: 'Recent',
  hintTitle: 'Search Upper Austria',
  hintMessage: 'Type a street, a station, a town or your employer.',
  noResults: 'Nothing found for “{{query}}”',
  noResultsHint: 'Check the spelling, or try a nearby street or station.',
};
