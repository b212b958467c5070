import type { Notification } from '../entities/notification';

/** Each kind of notification in English, with its `params`. None may hold a money figure. */
export const notificationTexts = {
  stale_request: 'The request from {{customer}} has been waiting for over 24 hours.',
  low_stock: '{{item}} is running low: {{qty}} left.',
  request_assigned: '{{by}} assigned you the request from {{customer}}.',
  task_assigned: '{{by}} assigned you “{{task}}” in {{project}}.',
} satisfies Record<Notification['kind'], string>;
