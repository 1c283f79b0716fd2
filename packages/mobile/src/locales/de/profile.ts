// German texts of Profile and the saved places.
import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  name: {
    label: 'Anzeigename',
    edit: 'Namen ändern',
    hint: 'Wer mit dir fährt, sieht diesen Namen und deine Firma.',
    required: 'Gib einen Namen ein.',
  },
  places: {
    title: 'Gespeicherte Orte',
    add: 'Ort hinzufügen',
    addAddress: 'Adresse hinzufügen',
    changeAddress: 'Adresse ändern',
    label: 'Name',
    labelPlaceholder: 'Sport, Kindergarten, Werk 2',
    remove: 'Ort entfernen',
    removeTitle: '{{name}} entfernen?',
    removeMessage: 'Du kannst den Ort jederzeit wieder hinzufügen.',
  },
  modes: {
    title: 'Verkehrsmittel',
    required: 'Wähle mindestens eines',
    walk: 'Für kurze Wege',
    transit: 'Bim, Bus und Zug, mit Echtzeit',
    bike: 'Von Tür zu Tür mit dem eigenen Rad',
    car: 'Mit dem eigenen Auto',
    ride: 'Mit Leuten, die deine Strecke fahren',
  },
  preferences: 'Einstellungen',
  notSaved: 'Änderung nicht gespeichert',
  theme: {
    title: 'Darstellung',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  language: {
    title: 'Sprache',
    system: 'System',
    en: 'English',
    de: 'Deutsch',
  },
  notifications: {
    title: 'Benachrichtigungen',
    rides: 'Mitfahrten',
    ridesHint: 'Anfragen, Antworten und Änderungen',
    chat: 'Chat-Nachrichten',
    emails: 'Mitfahrten per E-Mail',
    emailsHint: 'Erreicht dich auch bei geschlossener App',
    blocked:
      'Benachrichtigungen für Pendlo sind auf diesem Handy ausgeschaltet.',
  },
  about: 'Hilfe und Informationen',
  credits: {
    title: 'Datenquellen',
    timetables: 'Fahrpläne',
    validity: '{{start}} bis {{end}}',
  },
  account: 'Konto',
  company: 'Firma',
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Deine letzten Suchen und Erinnerungen werden von diesem Handy entfernt. Orte und Fahrten bleiben in deinem Konto.',
  },
  deletion: {
    action: 'Konto löschen',
    title: 'Dein Konto löschen?',
    message:
      'Deine Orte, Angebote, Buchungen und Nachrichten werden endgültig gelöscht. Deine Mitfahrenden werden verständigt, deine Support-Anfragen anonymisiert.',
  },
  discard: {
    title: 'Eingaben verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  errors: {
    too_many_places:
      'Du kannst keine weiteren Orte speichern. Entferne zuerst einen.',
    service_unavailable:
      'Pendlo ist gerade ausgelastet. Bitte versuche es gleich noch einmal.',
  },
};
