import { financeRoles } from '../roles';
import { choice, day, decimal, id, limits, line, object, optionalId, paragraphs } from '../validation/fields';
import type { Entity, Stored } from './entity';

export const ledgerKinds = ['income', 'expense'] as const;

export const ledgerEntrySchema = object({
  projectId: optionalId(),
  kind: choice(ledgerKinds).required(),
  amount: decimal(0, limits.money, 2).moreThan(0).required(),
  date: day().required(),
  category: line(80).default(''),
  note: paragraphs(2000).default(''),
  byId: id().required(),
});

export type LedgerEntry = Stored<typeof ledgerEntrySchema>;

export const ledgerEntry: Entity<LedgerEntry> = {
  path: 'ledger-entries',
  schema: ledgerEntrySchema,
  access: { read: financeRoles, create: financeRoles, update: financeRoles, delete: financeRoles },
  computed: ['byId'],
  references: { projectId: { to: 'project', onDelete: 'unlink' } },
  defaults: (_payload, { actor }) => ({ byId: actor.id }),
};
