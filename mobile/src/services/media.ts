import type { LocalFile } from '../sync/Editor';

export const mediaSources = ['camera', 'photos', 'documents'] as const;
export type MediaSource = (typeof mediaSources)[number];

export interface Scaling {
  /** A smaller image keeps its size. */
  longestSidePx: number;
  format: 'jpeg' | 'png';
  /** From 0 to 1, for JPEG. */
  quality: number;
}

export interface MediaServices {
  /** Asks for the source's permission first. Nothing is picked if the user refuses it, or cancels. */
  pickFiles(source: MediaSource, options: { multiple: boolean }): Promise<LocalFile[]>;
  /** The sources that only the system's settings can turn on again. */
  deniedSources(): Promise<MediaSource[]>;
  /** Makes a scaled copy. It fails for an image that this platform cannot decode. */
  scaleImage(uri: string, scaling: Scaling): Promise<Pick<LocalFile, 'uri' | 'sizeBytes'>>;
  /** Shows a stored file in a tab of its own. A phone has none, and opens files from the share sheet. */
  openInTab?(uri: string): void;
}

export interface Size {
  width: number;
  height: number;
}

export function scaledSize({ width, height }: Size, longestSidePx: number): Size {
  const factor = Math.min(1, longestSidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * factor)), height: Math.max(1, Math.round(height * factor)) };
}
