import type { Size } from '../../services/media';

const MAX_SCALE = 6;

/** A picture's scale about the middle of its frame, and how far it is then moved, in pixels. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const unzoomed: Zoom = { scale: 1, x: 0, y: 0 };

const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

/** Moves the picture, but never so far that it leaves a gap in the frame. */
export function panned({ scale, x, y }: Zoom, frame: Size, byX: number, byY: number): Zoom {
  const within = (value: number, side: number): number =>
    clamp(value, (side * (1 - scale)) / 2, (side * (scale - 1)) / 2);
  return { scale, x: within(x + byX, frame.width), y: within(y + byY, frame.height) };
}

/** Scales the picture so that what is at this point of the frame stays there. */
export function zoomed(zoom: Zoom, frame: Size, factor: number, atX: number, atY: number): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const shrink = 1 - scale / zoom.scale;
  return panned(
    { ...zoom, scale },
    frame,
    (atX - frame.width / 2 - zoom.x) * shrink,
    (atY - frame.height / 2 - zoom.y) * shrink,
  );
}
