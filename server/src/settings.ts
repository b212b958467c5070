import { join, resolve } from 'node:path';
import { number, object, string } from 'yup';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  mail?: { url: string; from: string };
  proxies: number;
}

const wholeNumber = (max: number, initial: number) => {
  const message = `\${path} must be a whole number from 0 to ${max}.`;
  return number()
    .transform((value: number, text: string) => (/^\d+$/.test(text) ? value : NaN))
    .typeError(message)
    .max(max, message)
    .default(initial);
};

const schema = object({
  PORT: wholeNumber(65_535, 3000),
  HOST: string()
    .matches(/^([\w.-]+|[\da-f]*:[\da-f]*:[\w:.%]*)$/i, 'HOST must be an address such as 127.0.0.1, without a port.')
    .default('127.0.0.1'),
  DATA_DIR: string().default('data'),
  SMTP_URL: string().test(
    'url',
    'SMTP_URL must look like smtp://host:port or smtps://user:password@host.',
    (url) => !url || (/^smtps?:\/\/[^/]/.test(url) && URL.canParse(url)),
  ),
  MAIL_FROM: string()
    .matches(/^[^\r\n]*\S@\S[^\r\n]*$/, 'MAIL_FROM must be an email address, such as "Sunrafter <crm@example.com>".')
    .when('SMTP_URL', ([url], from) => (url ? from.required('MAIL_FROM must be set when SMTP_URL is.') : from)),
  TRUST_PROXY: wholeNumber(10, 0),
});

/** Throws an error that names the bad setting. A blank setting counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.keys(schema.fields).map((name) => [name, env[name]?.trim() || undefined]));
  const { PORT, HOST, DATA_DIR, SMTP_URL, MAIL_FROM, TRUST_PROXY } = schema.validateSync(given);
  return {
    port: PORT,
    host: HOST,
    dataDir: resolve(DATA_DIR),
    mail: SMTP_URL && MAIL_FROM ? { url: SMTP_URL, from: MAIL_FROM } : undefined,
    proxies: TRUST_PROXY,
  };
}

/** Where a data folder, or a backup of one, keeps its two parts. */
export const dataPaths = (dataDir: string): { database: string; files: string } => ({
  database: join(dataDir, 'sunrafter.sqlite'),
  files: join(dataDir, 'files'),
});
