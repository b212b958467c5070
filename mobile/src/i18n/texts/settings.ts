import { defineTexts } from '../defineTexts';

/** Each language goes by its own name, so that it can be found from any other. */
const languageNames = { en: 'English', de: 'Deutsch' };

export const settings = defineTexts({
  en: {
    title: 'Settings',
    device: 'This device',
    account: 'Account',
    version: 'Sunrafter {{version}}',
    language: { label: 'Language', ...languageNames },
    units: { label: 'Units', metric: 'Metric (m)', imperial: 'Imperial (ft)' },
    appearance: { label: 'Appearance', dark: 'Dark', light: 'Light', hint: 'Light is easier to read in full sun.' },
    password: {
      title: 'Change password',
      current: 'Current password',
      hint: 'You stay signed in here. Your other devices will ask for the new password.',
      changed: 'Password changed',
    },
    deletion: {
      title: 'Delete account',
      member: {
        warning:
          'This deletes your sign-in and email address, and you leave {{company}}. Your name stays on the work you did. It can’t be undone.',
        submit: 'Delete my account',
      },
      company: {
        warning:
          'You are the only member, so this also deletes {{company}} with all its customers, projects, quotes and files. It can’t be undone.',
        submit: 'Delete account and company',
      },
      unsent_one: '{{count}} change on this device has not been sent, and will be lost.',
      unsent_other: '{{count}} changes on this device have not been sent, and will be lost.',
      typeName: 'Type “{{company}}” to confirm.',
      lastAdmin: 'You are the only Admin',
      openAdmin: 'Open the Admin panel',
      done: 'Your account has been deleted',
    },
    signOut: {
      label: 'Sign out',
      title: 'Sign out?',
      message: 'The company’s records will be cleared from this device. Signing in again needs a connection.',
      unsent_zero: 'All your changes have now reached the server.',
      unsent_one: '{{count}} change has not reached the server. Sync first, or keep it here until you next sign in.',
      unsent_other:
        '{{count}} changes have not reached the server. Sync first, or keep them here until you next sign in.',
      syncFirst: 'Sync and sign out',
      keep: 'Keep and sign out',
      notAllSent: 'Not everything could be sent. The Sync screen says why.',
    },
  },
  de: {
    title: 'Einstellungen',
    device: 'Dieses Gerät',
    account: 'Konto',
    version: 'Sunrafter {{version}}',
    language: { label: 'Sprache', ...languageNames },
    units: { label: 'Einheiten', metric: 'Metrisch (m)', imperial: 'Imperial (ft)' },
    appearance: {
      label: 'Darstellung',
      dark: 'Dunkel',
      light: 'Hell',
      hint: 'Hell ist in praller Sonne besser lesbar.',
    },
    password: {
      title: 'Passwort ändern',
      current: 'Aktuelles Passwort',
      hint: 'Hier bleiben Sie angemeldet. Ihre anderen Geräte fragen nach dem neuen Passwort.',
      changed: 'Passwort geändert',
    },
    deletion: {
      title: 'Konto löschen',
      member: {
        warning:
          'Ihr Zugang und Ihre E-Mail-Adresse werden gelöscht, und Sie verlassen {{company}}. Ihr Name bleibt an Ihrer bisherigen Arbeit stehen. Das lässt sich nicht rückgängig machen.',
        submit: 'Mein Konto löschen',
      },
      company: {
        warning:
          'Sie sind das einzige Mitglied. Deshalb wird auch {{company}} mit allen Kunden, Projekten, Angeboten und Dateien gelöscht. Das lässt sich nicht rückgängig machen.',
        submit: 'Konto und Firma löschen',
      },
      unsent_one: '{{count}} Änderung auf diesem Gerät wurde nicht gesendet und geht verloren.',
      unsent_other: '{{count}} Änderungen auf diesem Gerät wurden nicht gesendet und gehen verloren.',
      typeName: 'Geben Sie zur Bestätigung „{{company}}“ ein.',
      lastAdmin: 'Sie sind der einzige Admin',
      openAdmin: 'Verwaltung öffnen',
      done: 'Ihr Konto wurde gelöscht',
    },
    signOut: {
      label: 'Abmelden',
      title: 'Abmelden?',
      message: 'Die Daten der Firma werden von diesem Gerät entfernt. Zum erneuten Anmelden ist eine Verbindung nötig.',
      unsent_zero: 'Alle Ihre Änderungen sind inzwischen auf dem Server.',
      unsent_one:
        '{{count}} Änderung ist noch nicht auf dem Server. Gleichen Sie zuerst ab, oder behalten Sie sie bis zur nächsten Anmeldung hier.',
      unsent_other:
        '{{count}} Änderungen sind noch nicht auf dem Server. Gleichen Sie zuerst ab, oder behalten Sie sie bis zur nächsten Anmeldung hier.',
      syncFirst: 'Abgleichen und abmelden',
      keep: 'Behalten und abmelden',
      notAllSent: 'Nicht alles ließ sich senden. Den Grund finden Sie unter Abgleich.',
    },
  },
});
