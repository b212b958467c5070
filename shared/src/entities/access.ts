import { seesFinance, type Actor, type Role } from '../roles';
import { entities, type EntityName } from '.';
import type { AnyRecord, BaseRecord, Entity } from './entity';

export type Action = keyof Entity['access'];

/** Whether the member may do this to the record or, without one, to records of its kind. */
export function can(actor: Actor, action: Action, entity: EntityName, record?: BaseRecord): boolean {
  const { access, privateTo, ownedBy, financeWhen } = entities[entity];
  if (!access[action].includes(actor.role)) return false;
  if (!record) return true;
  const fields = record as AnyRecord;
  if (record.companyId !== actor.companyId) return false;
  if (privateTo && fields[privateTo] !== actor.id) return false;
  if (financeWhen && fields[financeWhen] && !seesFinance(actor.role)) return false;
  return action !== 'delete' || !ownedBy || actor.role === 'admin' || fields[ownedBy] === actor.id;
}

export const hiddenFields = (entity: EntityName, role: Role): string[] =>
  seesFinance(role) ? [] : (entities[entity].financeFields ?? []);

/** Whether these fields of such a record tell something that Project staff must not learn. */
export function revealsFinance(entity: EntityName, fields: Record<string, unknown>): boolean {
  const { access, financeWhen } = entities[entity];
  return (
    !access.read.includes('project') ||
    Boolean(financeWhen && fields[financeWhen]) ||
    hiddenFields(entity, 'project').some((field) => field in fields)
  );
}
