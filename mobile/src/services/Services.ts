import type { ComponentType } from 'react';
import type { Settings } from '../store/settingsSlice';
import type { LocalFile } from '../sync/Editor';
import type { Device } from './device';
import type { DocumentServices } from './documents';
import type { MediaServices } from './media';
import type { NotificationServices } from './notifications';
import type { RoofServices } from './roof';

export interface DateInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, in the device's time. */
  value: string | null;
  /** The value as the app words it. */
  text: string;
  label: string;
  onChange(value: string | null): void;
}

export interface Sharing {
  /** Opens the share sheet or, in a browser, downloads the file. */
  shareFile(file: Pick<LocalFile, 'uri' | 'name' | 'mime'>): Promise<void>;
  shareText(text: string): Promise<'shared' | 'copied'>;
}

/** All that the app needs of its platform. An entry point hands it in. */
export interface Services extends Device, Sharing, DocumentServices, MediaServices, NotificationServices, RoofServices {
  version: string;
  /** The device's own language and units, which hold until the user chooses. */
  deviceSettings: Partial<Settings>;
  links: {
    /** Where the browser app lives. Links for colleagues start with it. */
    appUrl: string;
    prefixes: string[];
    /** The part of the address bar's path that comes before the app's own. */
    basePath?: string;
  };
  /** Calls back when the network may have come or gone. */
  onNetworkHint(listener: () => void): () => void;
  /** Makes closing the window ask first, until the returned function is called. */
  guardExit?(): () => void;
  DateInput: ComponentType<DateInputProps>;
}
