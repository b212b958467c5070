import { isActiveAdmin } from '@sunrafter/shared/entities/member';
import type { Notification } from '@sunrafter/shared/entities/notification';
import { notificationTexts } from '@sunrafter/shared/text/notificationTexts';
import type { Transaction } from '../records/Writer';

export type Notice = Pick<Notification, 'kind' | 'refType' | 'refId' | 'params'>;

export const adminIds = (tx: Transaction): string[] =>
  tx
    .where('member', 'companyId', tx.companyId)
    .filter(isActiveAdmin)
    .map(({ id }) => id);

export function notify(tx: Transaction, memberIds: string[], notice: Notice): void {
  const text = notificationTexts[notice.kind].replace(/{{(\w+)}}/g, (_match, name: string) =>
    String(notice.params[name]),
  );
  for (const memberId of memberIds) tx.create('notification', { ...notice, memberId, text });
}
