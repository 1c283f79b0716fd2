// English texts of the Map tab.
export const map = {
  layers: { parking: 'Parking', taxi: 'Taxi' },
  poiKinds: {
    parking: 'Car park',
    parkAndRide: 'Park and ride',
    taxi: 'Taxi stand',
  },
  locate: 'Show my position',
  nearbyTitle: 'Stations near you',
  hint: 'Hold any point on the map to plan a trip',
  walksFromPoint: 'Stations near this point',
  selectedPoint: 'Point on the map',
  setAsStart: 'Set as start',
  setAsDestination: 'Set as destination',
  noStations: 'No station within 800 m',
  outsideHint: 'Pendlo covers Linz and Upper Austria.',
  showCityCenter: 'Show Linz',
  locationOff: 'Location is off',
  locationUnavailable: 'Your position isn’t available',
  allowLocation: 'Turn on',
  locationSettings: 'Settings',
  layerFailed: 'Parking and taxi stands didn’t load.',
};
