import type { Position } from '@sunrafter/shared/solar/ground';
import type { Size } from '@sunrafter/shared/solar/polygon';
import type { ComponentType, Ref } from 'react';

export interface WebPageHandle {
  post(message: string): void;
}

export interface WebPageProps {
  html: string;
  label: string;
  ref: Ref<WebPageHandle>;
  onMessage(message: string): void;
}

export interface PinMapProps {
  pin: Position | null;
  label: string;
  onPin(position: Position): void;
}

export interface ImageryProps extends Size {
  centre: Position;
  pixelsPerM: number;
}

export interface SatelliteMaps {
  /** A map to roam and drop a pin on. It fills its parent. */
  PinMap: ComponentType<PinMapProps>;
  /** The ground at a given place and scale, north up, to lie under a drawing. It takes no touches. */
  Imagery: ComponentType<ImageryProps>;
}

export interface RoofServices {
  /** Asks for permission if need be. */
  locate(): Promise<Position | 'denied' | 'unavailable'>;
  /** Runs a page that is bundled with the app, apart from the app's own data. It fills its parent. */
  WebPage: ComponentType<WebPageProps>;
  /** Absent in a browser, and in a phone app built without a Maps key. */
  maps?: SatelliteMaps;
}
