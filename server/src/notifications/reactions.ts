import { isLowStock } from '@sunrafter/shared/entities/stockItem';
import type { Actor } from '@sunrafter/shared/roles';
import type { Database } from '../database';
import { stockOf } from '../records/derivedValues';
import type { Reactions, Transaction } from '../records/Writer';
import { adminIds, notify } from './notify';

type Assignable = { assigneeId: string | null };

/** Who was just handed this by someone else. */
function newAssignee(record: Assignable | null, before: Assignable | undefined, actor: Actor): string | undefined {
  const assigneeId = record?.assigneeId;
  return assigneeId && assigneeId !== before?.assigneeId && assigneeId !== actor.id ? assigneeId : undefined;
}

const nameOf = (tx: Transaction, entity: 'member' | 'customer' | 'project', id: string): string =>
  tx.get(entity, id)?.name ?? '';

export const notificationReactions = (db: Database): Reactions => ({
  request(request, before, tx, actor) {
    const assigneeId = newAssignee(request, before, actor);
    if (!request || !assigneeId) return;
    const params = { by: nameOf(tx, 'member', actor.id), customer: nameOf(tx, 'customer', request.customerId) };
    notify(tx, [assigneeId], { kind: 'request_assigned', refType: 'request', refId: request.id, params });
  },
  task(task, before, tx, actor) {
    const assigneeId = newAssignee(task, before, actor);
    if (!task || !assigneeId) return;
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
