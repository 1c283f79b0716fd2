// German texts of the Map tab.
import type { map as english } from '../en/map';

export const map: typeof english = {
  layers: { parking: 'Parken', taxi: 'Taxi' },
  poiKinds: {
    parking: 'Parkplatz',
    parkAndRide: 'Park & Ride',
    taxi: 'Taxistand',
  },
  locate: 'Meinen Standort zeigen',
  nearbyTitle: 'In deiner Nähe',
  hint: 'Halte einen Punkt gedrückt, um zu planen',
  walksFromPoint: 'Haltestellen in der Nähe',
  selectedPoint: 'Punkt auf der Karte',
  setAsStart: 'Als Start',
  setAsDestination: 'Als Ziel',
  noStations: 'Keine Haltestelle im Umkreis von 800 m',
  outsideHint: 'Pendlo gibt es für Linz und Oberösterreich.',
  showCityCenter: 'Linz anzeigen',
  locationOff: 'Standort ist aus',
  locationUnavailable: 'Dein Standort ist nicht verfügbar',
  allowLocation: 'Einschalten',
  locationSettings: 'Einstellungen',
  layerFailed: 'Parkplätze und Taxistände wurden nicht geladen.',
};
