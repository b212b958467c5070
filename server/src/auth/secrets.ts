import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';

/** Without the characters that people mix up: 0, O, 1, I and L. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** One of OWASP's equivalent scrypt settings; the one that needs only 16 MB. */
const COST = { N: 2 ** 14, r: 8, p: 5 };

export const randomToken = (): string => randomBytes(32).toString('base64url');

export const randomCode = (length: number): string =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export const digest = (secret: string): string => createHash('sha256').update(secret).digest('base64url');

export const isSameSecret = (a: string, b: string): boolean =>
  timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)));

const stretch = (password: string, salt: string, cost: typeof COST): Promise<string> =>
  new Promise((resolve, reject) =>
    scrypt(password.normalize('NFKC'), salt, 32, cost, (error, key) =>
      error ? reject(error) : resolve(['scrypt', cost.N, cost.r, cost.p, salt, key.toString('base64url')].join('$')),
    ),
  );

export const hashPassword = (password: string): Promise<string> => stretch(password, randomToken(), COST);

/** Takes as long for an unknown account, so timing does not tell which emails have one. */
export async function isPassword(password: string, stored: string | undefined): Promise<boolean> {
  const [, N = COST.N, r = COST.r, p = COST.p, salt = ''] = stored?.split('$') ?? [];
  return isSameSecret(await stretch(password, salt, { N: Number(N), r: Number(r), p: Number(p) }), stored ?? '');
}
