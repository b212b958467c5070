import { languages, type Language } from '@sunrafter/shared/text/languages';
import type { Request } from 'express';
import type { Mail } from './mailer';

type Message = Omit<Mail, 'to'>;

interface Messages {
  invite(inviter: string, company: string, code: string): Message;
  reset(code: string): Message;
}

const messages: Record<Language, Messages> = {
  en: {
    invite: (inviter, company, code) => ({
      subject: `Join ${company} on Sunrafter`,
      text: `You are invited to Sunrafter.\n\nCode: ${code}\n\nFrom ${inviter} at ${company}.\nOpen Sunrafter, choose "Join with a code", and enter it with this email address.\nThe code works once, for 7 days.\n`,
    }),
    reset: (code) => ({
      subject: 'Reset your Sunrafter password',
      text: `Enter this code in Sunrafter to choose a new password.\n\nCode: ${code}\n\nIt works once, for one hour. If you did not ask for it, ignore this email.\n`,
    }),
  },
  de: {
    invite: (inviter, company, code) => ({
      subject: `Einladung von ${company} zu Sunrafter`,
      text: `Sie sind zu Sunrafter eingeladen.\n\nCode: ${code}\n\nVon ${inviter} bei ${company}.\nWählen Sie in Sunrafter „Mit Code beitreten“ und geben Sie ihn mit dieser E-Mail-Adresse ein.\nDer Code gilt einmal und für 7 Tage.\n`,
    }),
    reset: (code) => ({
      subject: 'Sunrafter-Passwort zurücksetzen',
      text: `Mit diesem Code legen Sie in Sunrafter ein neues Passwort fest.\n\nCode: ${code}\n\nEr gilt einmal und für eine Stunde. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.\n`,
    }),
  },
};

/** Mail goes out in the language of whoever asked for it. */
export const messagesFor = (req: Request): Messages =>
  messages[(req.acceptsLanguages(...languages) || 'en') as Language];
