import { currency, email, limits, line, object, optionalId, optionalLine, phone } from '../validation/fields';

/** The part of the company profile that documents print. */
export const letterheadSchema = object({
  name: line(limits.name).required(),
  currency: currency().required(),
  logoFileId: optionalId(),
  address: optionalLine(limits.address),
  phone: phone(),
  email: email().nullable().default(null),
  taxId: optionalLine(60),
});
