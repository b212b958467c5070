import { defineTexts } from '../defineTexts';

export const auth = defineTexts({
  en: { email: 'Email', password: 'Password', signIn: 'Sign in' },
  de: { email: 'E-Mail', password: 'Passwort', signIn: 'Anmelden' },
});
