// German texts of the Sign-in screen.
import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  promise: 'Der beste Weg zur Arbeit und zurück, in Linz und Oberösterreich.',
  email: 'Firmen-E-Mail',
  emailPlaceholder: 'name@firma.at',
  emailInvalid: 'Gib deine Firmen-E-Mail-Adresse ein, etwa name@firma.at.',
  continue: 'Weiter mit Firmen-Login',
  privacy:
    'Du meldest dich auf der Seite deiner Firma an. Pendlo sieht dein Passwort nie.',
  sessionEnded: 'Deine Sitzung ist beendet. Bitte melde dich erneut an.',
  errors: {
    unknown_domain:
      'Deine Firma nutzt Pendlo noch nicht. Prüfe die Adresse oder frag deine IT.',
    sign_in_cancelled: 'Der Firmen-Login wurde abgebrochen.',
    sign_in_expired: 'Die Anmeldung ist abgelaufen. Bitte versuche es erneut.',
    sign_in_rejected:
      'Der Firmen-Login konnte dein Konto nicht bestätigen. Versuche es erneut oder frag deine IT.',
    wrong_company:
      'Du hast dich mit dem Konto einer anderen Firma angemeldet. Verwende dein Firmenkonto.',
    account_deactivated:
      'Dieses Konto wurde deaktiviert. Deine IT hilft dir weiter.',
    provider_unavailable:
      'Die Login-Seite deiner Firma antwortet nicht. Bitte versuche es gleich noch einmal.',
  },
};
