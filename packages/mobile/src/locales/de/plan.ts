// German texts of the Plan tab.
import type { plan as english } from '../en/plan';

export const plan: typeof english = {
  whereTo: 'Wohin?',
  addPlace: 'Hinzufügen',
  from: 'Start',
  to: 'Ziel',
  choose: { from: 'Start wählen', to: 'Ziel wählen' },
  chooseHint: 'Suche eine Adresse, eine Haltestelle oder einen Ort.',
  searchAddress: 'Adresse suchen',
  change: { from: 'Start ändern', to: 'Ziel ändern' },
  swap: 'Start und Ziel tauschen',
  closeSearch: 'Suche schließen',
  time: {
    title: 'Wann?',
    now: 'Jetzt los',
    depart: 'Abfahrt um',
    arrive: 'Ankunft bis',
    deviation: {
      depart: 'Startet {{duration}} früher',
      arrive: 'Kommt {{duration}} später an',
    },
    selected: { depart: 'Ab {{time}}', arrive: 'Ankunft {{time}}' },
  },
  sort: {
    title: 'Sortieren nach',
    duration: 'Dauer',
    sustainability: 'Umwelt',
    transfers: 'Umstiege',
    descriptions: {
      duration: 'Kürzeste Fahrt zuerst',
      sustainability: 'Am wenigsten CO₂ zuerst',
      transfers: 'Wenigste Umstiege zuerst',
    },
  },
  modeHint: 'Halten, um nur dieses Verkehrsmittel zu zeigen',
  rideMode: 'Mitfahrt',
  noRouteForMode: 'keine Route',
  tags: { fastest: 'Schnellste', greenest: 'Grünste' },
  direct: 'Direkt',
  transfers_one: '{{count}} Umstieg',
  transfers_other: '{{count}} Umstiege',
  co2: '{{mass}} CO₂',
  rideBooked: 'Gebucht',
  earlier: 'Früher',
  later: 'Später',
  noRoutes: 'Keine Routen für diesen Filter',
  noRoutesHint: 'Mit anderen Verkehrsmitteln kommst du vielleicht ans Ziel.',
  noRoutesAtAllHint:
    'Versuche eine andere Zeit oder eine Haltestelle in der Nähe.',
  widenFilter: 'Alle Verkehrsmittel zeigen',
  changeTime: 'Zeit ändern',
  outsideHint: 'Pendlo plant Wege innerhalb Oberösterreichs.',
  coverageNotice:
    'Der Fahrplan von {{operators}} gilt nicht für diesen Tag. Diese Verbindungen fehlen.',
  commute: {
    toWork: 'Zur Arbeit',
    toHome: 'Nach Hause',
    swap: 'Richtung wechseln',
    leaveNow: 'Jetzt los',
    leaveIn: 'Los in {{duration}}',
    noRoute: 'Gerade keine Verbindung.',
    allRoutes: 'Alle Routen',
    arrivalTitle: 'In der Arbeit bis',
    arrivalHint:
      'Pendlo merkt sich diese Zeit und zeigt die letzte Verbindung, mit der du pünktlich bist.',
    arrivalMissed:
      'Bis {{time}} geht es sich nicht mehr aus. Das ist die nächste Verbindung.',
    clearArrival: 'Immer die nächste Verbindung zeigen',
  },
  upcoming: 'Demnächst',
  bookedRide: {
    passenger: 'Fahrt mit {{name}}',
    driver: '{{name}} abholen',
  },
  remindedTrip: 'Los um {{time}}',
};
