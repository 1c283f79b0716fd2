// German texts of Route detail.
import type { routeDetail as english } from '../en/routeDetail';

export const routeDetail: typeof english = {
  walk: '{{duration}} zu Fuß',
  estimated: 'geschätzt',
  wait: '{{duration}} warten',
  tightTransfer: 'Nur {{minutes}} min zum Umsteigen',
  missedTransfer: 'Zu wenig Zeit zum Umsteigen',
  stayOnBoard: 'Sitzen bleiben',
  ownVehicle: {
    bike: '{{duration}} mit dem Rad',
    car: '{{duration}} mit dem Auto',
  },
  parking: 'Inklusive {{minutes}} min zum Parken',
  platform: 'Steig {{platform}}',
  track: 'Gleis {{platform}}',
  stops_one: '{{count}} Station',
  stops_other: '{{count}} Stationen',
  byArrangement: 'Nur nach Anmeldung beim Betreiber',
  offerRide: 'Als Mitfahrt anbieten',
  ride: {
    colleague: 'Aus deiner Firma',
    alongYourWay: 'Auf deinem Weg',
    seatsLeft_one: '{{count}} Platz frei',
    seatsLeft_other: '{{count}} Plätze frei',
    book: 'Platz buchen',
    closed: 'Buchung geschlossen',
    deadline: 'Buchbar bis {{time}}',
    offline: 'Zum Buchen brauchst du eine Verbindung.',
    open: 'Zur Mitfahrt',
  },
  broken: {
    title: 'Diese Verbindung klappt nicht mehr',
    tripCancelled: 'Eine Fahrt auf dieser Route fällt aus.',
    transferMissed:
      'Wegen einer Verspätung reicht die Zeit zum Umsteigen nicht.',
    alternative: 'Nächste Verbindung',
    noAlternative: 'Zurück zu allen Routen',
  },
  reminder: {
    add: 'Ans Losgehen erinnern',
    added: 'Erinnerung um {{time}}',
    denied: 'Erlaube Pendlo Mitteilungen, um erinnert zu werden.',
    failed:
      'Die Erinnerung konnte nicht gestellt werden. Bitte versuche es erneut.',
    channel: 'Erinnerungen ans Losgehen',
    title: 'In {{minutes}} min losgehen',
    body: 'Geh um {{departure}} los. Ankunft um {{arrival}}: {{destination}}.',
  },
};
