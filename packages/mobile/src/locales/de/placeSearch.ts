// German texts of the place search.
import type { placeSearch as english } from '../en/placeSearch';

export const placeSearch: typeof english = {
  placeholder: 'Adresse, Haltestelle, Ort',
  currentLocation: 'Aktueller Standort',
  locationDenied:
    'Pendlo hat keinen Zugriff auf deinen Standort. Suche stattdessen eine Adresse.',
  locationUnavailable:
    'Dein Standort ist gerade nicht verfügbar. Suche stattdessen eine Adresse.',
  savedPlaces: 'Gespeicherte Orte',
  recent: 'Zuletzt',
  hintTitle: 'In Oberösterreich suchen',
  hintMessage:
    'Gib eine Straße, eine Haltestelle, einen Ort oder deine Firma ein.',
  noResults: 'Nichts gefunden für „{{query}}“',
  noResultsHint:
    'Prüfe die Schreibweise oder versuche eine Straße oder Haltestelle in der Nähe.',
};
