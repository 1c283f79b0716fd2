// German texts of the local notifications about rides.
import type { rideAlerts as english } from '../en/rideAlerts';

export const rideAlerts: typeof english = {
  channels: {
    rides: 'Mitfahrten',
    chat: 'Chat-Nachrichten',
    sharing: 'Standort teilen',
  },
  booking: {
    requested: '{{name}} möchte mitfahren',
    confirmed: '{{name}} hat deinen Platz bestätigt',
    declined: '{{name}} kann dich nicht mitnehmen',
    unanswered: '{{name}} hat nicht rechtzeitig geantwortet',
    cancelled: '{{name}} hat abgesagt',
    rescheduled: '{{name}} hat deine Fahrt geändert',
  },
  fallback: '{{time}}. So kommst du mit den Öffis hin.',
  match: '{{name}} fährt deinen Weg',
  reminder: {
    driver: {
      title: 'Du fährst um {{time}}',
      body: 'Teile deinen Standort, damit deine Mitfahrenden dich kommen sehen. Treffpunkt: {{place}}.',
    },
    passenger: {
      title: '{{name}} holt dich um {{time}} ab',
      body: 'Treffpunkt: {{place}}. Du siehst das Auto, sobald der Standort geteilt wird.',
    },
  },
  sharing: {
    title: 'Du teilst deinen Standort',
    body: 'Deine Mitfahrenden sehen dein Auto.',
    lateSent: {
      title: 'Nachricht gesendet',
      body: 'Deine Mitfahrenden wissen, dass du später kommst.',
    },
    lateFailed: {
      title: 'Nachricht nicht gesendet',
      body: 'Prüfe deine Verbindung und versuche es erneut.',
    },
    endFailed: {
      title: 'Teilen beendet',
      body: 'Die Fahrt ließ sich nicht beenden. Öffne sie und versuche es erneut.',
    },
  },
};
