import type { Notification } from '@sunrafter/shared/entities/notification';
import type { MemberApi } from '../api/MemberApi';
import type { AppStore } from '../store/createStore';
import type { Device } from './device';

export type MessageListener = (arrived: Notification[]) => void;

/** One member's notifications on one device. */
export interface NotificationService {
  /** Starts to look out for new ones, and reports those that came while the app was closed. */
  register(): Promise<void>;
  unregister(): void;
  /** Hears of each unread notification once, oldest first. Those from before this device first looked are not news. */
  onMessage(listener: MessageListener): () => void;
  /** Newest first. */
  list(): Promise<readonly Notification[]>;
}

export interface NotificationContext {
  device: Pick<Device, 'storage' | 'tabs'>;
  store: AppStore;
  api: MemberApi;
}

export interface Alert {
  id: string;
  title: string;
  body: string;
}

/** How a platform gets the user's attention. */
export interface Alerts {
  /** How many can be read when they come together. */
  atOnce: number;
  /** Asks for permission. Android lists the alerts in its settings under this name. */
  prepare(name: string): Promise<void>;
  areAllowed(): Promise<boolean>;
  /** Does nothing where permission was denied. */
  show(alert: Alert): Promise<void>;
  onTap?(listener: (id: string) => void): () => void;
}

export interface NotificationServices {
  notificationsFor(context: NotificationContext): NotificationService;
  alerts: Alerts;
}
