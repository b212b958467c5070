import { everyone, financeRoles } from '../roles';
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

export const customerSchema = object({
  type: choice(customerTypes).default('person'),
  name: line(limits.name).required(),
  phone: phone(),
  email: email().nullable().default(null),
  address: optionalLine(limits.address),
  ...position,
  tags: list(line(40).required(), 50),
  ownerId: optionalId(),
});

export type Customer = Stored<typeof customerSchema>;

export const customer: Entity<Customer> = {
  path: 'customers',
  schema: customerSchema,
  access: { read: everyone, create: everyone, update: everyone, delete: financeRoles },
  references: { ownerId: { to: 'member' } },
  itemLists: ['tags'],
  together: [['lat', 'lng']],
  defaults: (_payload, { actor }) => ({ ownerId: actor.id }),
};
