// German texts of Chat.
import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  title: 'Chat',
  placeholder: 'Nachricht',
  send: 'Senden',
  openRide: 'Fahrt öffnen',
  you: 'Du',
  phrases: {
    late: 'Komme 5 min später',
    here: 'Ich bin am Treffpunkt',
    onMyWay: 'Bin unterwegs',
    thanks: 'Danke!',
  },
  empty: {
    title: 'Noch keine Nachrichten',
    message: 'Hier kannst du dich mit {{name}} abstimmen.',
  },
  sending: 'Wird gesendet …',
  failed: 'Nicht gesendet',
  discard: 'Löschen',
  blockers: {
    closed: 'Die Buchung ist beendet, der Chat ist geschlossen.',
    offline:
      'Du bist offline. Mit einer Verbindung kannst du wieder schreiben.',
    reconnecting: 'Verbindung wird hergestellt …',
  },
};
