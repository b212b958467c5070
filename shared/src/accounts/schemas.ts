import { memberSchema, type Member } from '../entities/member';
import type { Role } from '../roles';
import { currency, email, limits, line, object, verbatim } from '../validation/fields';

/** Never trimmed: spaces may be part of it. */
const password = verbatim().max(200).required();
const newPassword = password.min(8);
const code = line(40).required();

export const forgotPasswordSchema = object({ email: email().required() });
export const loginSchema = forgotPasswordSchema.shape({ password });
export const resetPasswordSchema = forgotPasswordSchema.shape({ code, password: newPassword });

const newAccountSchema = forgotPasswordSchema.shape({ password: newPassword, name: line(limits.name).required() });
export const createCompanySchema = newAccountSchema.shape({
  companyName: line(limits.name).required(),
  currency: currency().required(),
});
export const joinCompanySchema = newAccountSchema.shape({ inviteCode: code });

export const refreshSchema = object({ refreshToken: line(500).required() });
export const inviteSchema = forgotPasswordSchema.concat(memberSchema.pick(['role']));
export const changePasswordSchema = object({ currentPassword: password, password: newPassword });

/** `companyName` is the typed confirmation that a company's only member gives. */
export const deleteAccountSchema = object({ password, companyName: line(limits.name).default('') });

/** The reply to sign-up, login and refresh. */
export interface Session {
  token: string;
  refreshToken: string;
  member: Member;
  /** This sign-in's part of the quote numbers it makes. */
  quoteCode: string;
}

export interface Invite {
  id: string;
  email: string;
  role: Role;
  expiresAt: string;
}
