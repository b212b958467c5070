import { isLowStock } from '@sunrafter/shared/entities/stockItem';
import type { Actor } from '@sunrafter/shared/roles';
import type { Database } from '../database';
import { stockOf } from '../records/derivedValues';
import type { Reactions, Transaction } from '../records/Writer';
import { adminIds, notify } from './notify';

type Assignable = { assigneeId: string | null };

/** Returns `assigneeId` if this change set it to a member other than `actor`. */
function getNewAssigneeId(
  { assigneeId }: Assignable,
  before: Assignable | undefined,
  actor: Actor,
): string | undefined {
  return assigneeId && assigneeId !== before?.assigneeId && assigneeId !== actor.id ? assigneeId : undefined;
}

const nameOf = (tx: Transaction, entity: 'member' | 'customer' | 'project', id: string): string =>
  tx.get(entity, id)?.name ?? '';

/** A notification whose `refId` was deleted has a dead link, and its text would retain the customer's name. */
function deleteNotifications(tx: Transaction, refId: string): void {
  for (const { id } of tx.where('notification', 'refId', refId)) tx.deleteRecord('notification', id);
}

export const notificationReactions = (db: Database): Reactions => ({
  request(request, before, tx, actor) {
    if (!request) return deleteNotifications(tx, before!.id);
    const assigneeId = getNewAssigneeId(request, before, actor);
    if (!assigneeId) return;
    const params = { by: nameOf(tx, 'member', actor.id), customer: nameOf(tx, 'customer', request.customerId) };
    notify(tx, [assigneeId], { kind: 'request_assigned', refType: 'request', refId: request.id, params });
  },
  task(task, before, tx, actor) {
    if (!task) return deleteNotifications(tx, before!.id);
    const assigneeId = getNewAssigneeId(task, before, actor);
    if (!assigneeId) return;
    const params = {
      by: nameOf(tx, 'member', actor.id),
      task: task.title,
      project: nameOf(tx, 'project', task.projectId),
    };
    notify(tx, [assigneeId], { kind: 'task_assigned', refType: 'task', refId: task.id, params });
  },
  stockMove(move, before, tx) {
    if (!move || before || move.delta > 0) return;
    const item = tx.get('stockItem', move.itemId)!;
    const qty = stockOf(db, item.id);
    if (isLowStock(item, qty)) {
      notify(tx, adminIds(tx), {
        kind: 'low_stock',
        refType: 'stockItem',
        refId: item.id,
        params: { item: item.name, qty },
      });
    }
  },
});
