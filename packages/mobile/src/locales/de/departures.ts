// German texts of the Departures tab and the station lists.
import type { departures as english } from '../en/departures';

export const departures: typeof english = {
  searchPlaceholder: 'Haltestelle suchen',
  favorites: 'Favoriten',
  recent: 'Zuletzt',
  nearby: 'In deiner Nähe',
  nearCityCenter: 'Rund um den Hauptplatz',
  noStations: 'Keine Haltestelle für „{{query}}“',
  noStationsHint: 'Prüfe die Schreibweise oder versuche den Ortsnamen.',
  addFavorite: 'Zu Favoriten hinzufügen',
  removeFavorite: 'Aus Favoriten entfernen',
  favoriteFailed: 'Dein Favorit wurde nicht gespeichert',
  walkTime: '{{duration}} zu Fuß',
  now: 'Jetzt',
  fromTime: 'Ab {{time}}',
  timeTitle: 'Abfahrten ab',
  showDepartures: 'Abfahrten anzeigen',
  later: 'Spätere Abfahrten',
  lines_one: 'Linie {{lines}}',
  lines_other: 'Linien {{lines}}',
  noNearbyHint: 'Suche eine Haltestelle nach ihrem Namen.',
  platform: 'Steig {{platform}}',
  track: 'Gleis {{platform}}',
  byArrangement: 'Nur nach Anmeldung beim Betreiber',
  disruptions: 'Störungen',
  moreDisruptions_one: 'und {{count}} weitere Meldung',
  moreDisruptions_other: 'und {{count}} weitere Meldungen',
  uncoveredOperator:
    'Der Fahrplan von {{operatorName}} gilt an diesem Tag nicht. Diese Abfahrten fehlen daher.',
  updated: 'Stand {{time}}',
  refreshFailed: 'Aktualisieren fehlgeschlagen, Stand {{time}}',
  noDepartures: 'Keine Abfahrten in den nächsten Stunden',
  noDeparturesHint:
    'Versuche eine andere Zeit oder eine Haltestelle in der Nähe.',
  otherStation: 'Andere Haltestelle wählen',
  noMatches: 'Keine Abfahrten für diesen Filter',
  showAll: 'Alle Linien anzeigen',
  stationGone: 'Diese Haltestelle ist nicht mehr im Fahrplan',
  errors: {
    too_many_favorite_stops:
      'Du hast keinen Platz für weitere Favoriten. Entferne zuerst einen.',
  },
};
