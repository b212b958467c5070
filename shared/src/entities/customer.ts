import { memoize } from '../memoize';
import { everyone, financeRoles } from '../roles';
import { dialledDigits, isSameNumber } from '../text/search';
import {
  choice,
  email,
  limits,
  line,
  list,
  object,
  optionalId,
  optionalLine,
  phone,
  position,
} from '../validation/fields';
import type { Entity, Stored } from './entity';

export const customerTypes = ['person', 'business'] as const;

export const MAX_TAG_LENGTH = 40;

export const customerSchema = object({
  type: choice(customerTypes).default('person'),
  name: line(limits.name).required(),
  phone: phone(),
  email: email().nullable().default(null),
  address: optionalLine(limits.address),
  ...position,
  tags: list(line(MAX_TAG_LENGTH).required(), 50),
  ownerId: optionalId(),
});

export type Customer = Stored<typeof customerSchema>;

const numberOf = memoize(({ phone }: Customer) => dialledDigits(phone ?? ''));

/** The customers who can already be reached by this phone number or email address, as typed. */
export function knownBy(customers: readonly Customer[], field: 'phone' | 'email', typed: string | null): Customer[] {
  if (!typed) return [];
  const [number, address] = [dialledDigits(typed), typed.trim().toLowerCase()];
  return customers.filter((known) =>
    field === 'phone' ? isSameNumber(numberOf(known), number) : known.email === address,
  );
}

export const customer: Entity<Customer> = {
  path: 'customers',
  schema: customerSchema,
  access: { read: everyone, create: everyone, update: everyone, delete: financeRoles },
  references: { ownerId: { to: 'member' } },
  itemLists: ['tags'],
  together: [['lat', 'lng']],
  defaults: (_payload, { actor }) => ({ ownerId: actor.id }),
};
