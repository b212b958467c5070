import { STALE_AFTER_MS } from '@sunrafter/shared/entities/request';
import type { Services } from '../services';
import { adminIds, notify } from './notify';

const UNNOTICED = `SELECT company_id AS companyId, json_group_array(id) AS ids FROM requests INDEXED BY requests_left_new
  WHERE status = 'new' AND status_changed_at < ?
    AND NOT EXISTS (SELECT 1 FROM notifications WHERE ref_id = requests.id AND kind = 'stale_request')
  GROUP BY company_id`;

/** Raises one notice for each request left in `new` too long, however long ago that came about. */
export function noticeStaleRequests({ db, clock, writer }: Services): void {
  const cutoff = new Date(clock.now() - STALE_AFTER_MS).toISOString();
  for (const { companyId, ids } of db.all<{ companyId: string; ids: string }>(UNNOTICED, cutoff)) {
    writer.transact(companyId, (tx) => {
      for (const refId of JSON.parse(ids) as string[]) {
        const { assigneeId, customerId } = tx.get('request', refId)!;
        const assignee = tx.get('member', assigneeId);
        const params = { customer: tx.get('customer', customerId)!.name };
        notify(tx, assignee?.active ? [assignee.id] : adminIds(tx), {
          kind: 'stale_request',
          refType: 'request',
          refId,
          params,
        });
      }
    });
  }
}
