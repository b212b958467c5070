import { mixed } from 'yup';
import { admins, everyone, nobody } from '../roles';
import { flag, id, line, object } from '../validation/fields';
import type { Entity, Stored } from './entity';

export const replacedEditSchema = object({
  memberId: id().required(),
  entity: line(40).required(),
  recordId: id().required(),
  /** The payload that would bring the member's value back. */
  mine: mixed<Record<string, unknown>>().required(),
  theirs: mixed<Record<string, unknown>>().required(),
  byId: id().required(),
  isFinance: flag(false),
});

/** Tells a member that someone who had not seen their edit replaced it. Deleting it dismisses it. */
export type ReplacedEdit = Stored<typeof replacedEditSchema>;

export const replacedEdit: Entity<ReplacedEdit> = {
  path: 'replaced-edits',
  schema: replacedEditSchema,
  access: { read: everyone, create: admins, update: nobody, delete: everyone },
  serverCreated: true,
  privateTo: 'memberId',
  financeWhen: 'isFinance',
};
