import { mixed } from 'yup';
import { admins, everyone, nobody } from '../roles';
import { choice, flag, id, line, object } from '../validation/fields';
import type { Entity, Stored } from './entity';

export const notificationKinds = ['stale_request', 'low_stock', 'request_assigned', 'task_assigned'] as const;

export const notificationSchema = object({
  memberId: id().required(),
  kind: choice(notificationKinds).required(),
  refType: choice(['request', 'stockItem', 'task'] as const).required(),
  refId: id().required(),
  /** In English. The app words it from `kind` and `params`. */
  text: line(1000).required(),
  params: mixed<Record<string, string | number>>().required(),
  read: flag(false),
});

export type Notification = Stored<typeof notificationSchema>;

export const notification: Entity<Notification> = {
  path: 'notifications',
  schema: notificationSchema,
  access: { read: everyone, create: admins, update: everyone, delete: nobody },
  serverCreated: true,
  privateTo: 'memberId',
  computed: ['memberId', 'kind', 'refType', 'refId', 'text', 'params'],
};
