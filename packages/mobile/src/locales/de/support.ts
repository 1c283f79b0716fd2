// German texts of the Support screen.
import type { support as english } from '../en/support';

export const support: typeof english = {
  title: 'Support',
  sections: { form: 'Neue Nachricht', tickets: 'Meine Anfragen' },
  category: 'Worum geht es?',
  categories: {
    question: 'Frage',
    suggestion: 'Vorschlag',
    problem: 'Problem',
  },
  text: 'Deine Nachricht',
  textPlaceholder: 'Erzähl uns, was passiert ist oder was du wissen möchtest.',
  textTooShort: 'Schreib mindestens {{limit}} Zeichen.',
  screenshot: {
    label: 'Screenshot',
    add: 'Screenshot anhängen',
    remove: 'Screenshot entfernen',
    attached: 'Mit Screenshot',
    pickerFailed:
      'Deine Fotos ließen sich nicht öffnen. Bitte versuche es erneut.',
  },
  send: 'Nachricht senden',
  sent: 'Danke! Wir antworten an {{email}}.',
  hours: {
    title: 'Supportzeiten',
    weekdays:
      'Montag bis Freitag {{opensAt}}–{{closesAt}}, außer an Feiertagen',
    open: 'Erreichbar',
    closed: 'Geschlossen',
    call: 'Anrufen',
    email: 'E-Mail',
    openFailed:
      'Dafür gibt es auf diesem Handy keine App. Du erreichst uns unter {{contact}}.',
  },
  reference: 'Referenz {{reference}}',
  states: { open: 'Offen', answered: 'Beantwortet' },
  nextBusinessDay: 'Antwort per E-Mail bis zum nächsten Arbeitstag',
  answered: 'Unsere Antwort ist in deinem E-Mail-Postfach',
  showOlder: 'Ältere Anfragen anzeigen',
  emptyTitle: 'Noch keine Anfragen',
  emptyMessage: 'Hier siehst du deine Nachrichten an uns und ihren Status.',
  emptyAction: 'Schreib uns',
  errors: {
    payload_too_large: 'Diese Datei ist größer als 10 MB. Wähle eine kleinere.',
    invalid_image:
      'Diese Datei ist kein lesbares Bild. Wähle ein PNG oder JPEG.',
    image_dimensions_too_large:
      'Dieses Bild hat zu viele Pixel. Wähle ein kleineres.',
  },
};
