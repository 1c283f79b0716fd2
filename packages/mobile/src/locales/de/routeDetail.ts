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
  stops_one: '{{count}} Station',
  stops_other: '{{count}} Stationen',
  offerRide: 'Als Mitfahrt anbieten',
  ride: {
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
    denied: 'Erlaube Pendlo Benachrichtigungen, um erinnert zu werden.',
    failed:
      'Die Erinnerung konnte nicht gestellt werden. Bitte versuche es erneut.',
    inexact:
      'Diese Erinnerung kommt vielleicht zu spät. Erlaube Pendlo „Wecker und Erinnerungen“, damit sie pünktlich ist.',
    brokenBody:
      'Deine Fahrt um {{departure}} ({{destination}}) hat sich geändert. Tippe für Alternativen.',
    channel: 'Erinnerungen ans Losgehen',
    title: 'In {{minutes}} min losgehen',
    body: 'Geh um {{departure}} los. Ankunft um {{arrival}}: {{destination}}.',
    delayedBody:
      'Um {{checkedAt}} hatte deine Verbindung {{delayMin}} min Verspätung. Geh um {{departure}} los, falls sie aufholt, oder tippe für Live-Zeiten.',
  },
};
