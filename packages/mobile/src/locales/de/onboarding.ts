// German texts of the onboarding steps.
import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  progress: 'Schritt {{step}} von {{stepCount}}',
  continue: 'Weiter',
  skip: 'Später',
  name: {
    title: 'Willkommen bei Pendlo',
    message: 'Wie sollen dich andere beim Mitfahren nennen?',
    signedInAs: 'Angemeldet als {{email}}',
    switchAccount: 'Anderes Konto verwenden',
  },
  places: {
    title: 'Dein Arbeitsweg',
    message:
      'Speichere Zuhause und Arbeit, dann siehst du deinen täglichen Weg auf einen Blick.',
    privacy: 'Andere sehen deine gespeicherten Orte nicht.',
  },
  modes: {
    title: 'Wie bist du unterwegs?',
    message:
      'Damit beginnt jede Suche. Du kannst die Auswahl jederzeit ändern.',
  },
  location: {
    title: 'Starte, wo du bist',
    message:
      'Dein Standort erspart dir das Tippen. Ohne ihn startest du von Zuhause oder einer Adresse.',
    trips: 'Vom aktuellen Standort aus planen',
    stations: 'Haltestellen und Abfahrten in der Nähe sehen',
    privacy: 'Mitfahrende sehen ihn nur, während du eine Fahrt teilst',
    allow: 'Standort verwenden',
    deny: 'Jetzt nicht',
  },
};
