import { notificationTexts } from '@sunrafter/shared/text/notificationTexts';
import { defineTexts } from '../defineTexts';

export const notifications = defineTexts({
  en: {
    title: 'Notifications',
    bell: 'Notifications, {{unread}} unread',
    unread: 'Unread',
    several: '{{total}} new notifications',
    markAllRead: 'Mark all as read',
    denied: 'Alerts are turned off on this phone. Notifications still arrive here.',
    empty: {
      title: 'Nothing needs you',
      message: 'Work that is assigned to you, and requests that wait too long, will show up here.',
    },
    kind: {
      stale_request: 'Request waiting',
      low_stock: 'Low stock',
      request_assigned: 'Request for you',
      task_assigned: 'Task for you',
    },
    text: notificationTexts,
  },
  de: {
    title: 'Mitteilungen',
    bell: 'Mitteilungen, {{unread}} ungelesen',
    unread: 'Ungelesen',
    several: '{{total}} neue Mitteilungen',
    markAllRead: 'Alle als gelesen markieren',
    denied: 'Hinweise sind auf diesem Telefon ausgeschaltet. Mitteilungen kommen hier trotzdem an.',
    empty: {
      title: 'Nichts liegt an',
      message: 'Hier erscheint, was Ihnen zugewiesen wird und welche Anfragen zu lange warten.',
    },
    kind: {
      stale_request: 'Anfrage wartet',
      low_stock: 'Bestand knapp',
      request_assigned: 'Anfrage für Sie',
      task_assigned: 'Aufgabe für Sie',
    },
    text: {
      stale_request: 'Die Anfrage von {{customer}} wartet seit über 24 Stunden.',
      low_stock: '{{item}} wird knapp: noch {{qty}} auf Lager.',
      request_assigned: '{{by}} hat Ihnen die Anfrage von {{customer}} zugewiesen.',
      task_assigned: '{{by}} hat Ihnen „{{task}}“ in {{project}} zugewiesen.',
    },
  },
});
