const RADIANS = Math.PI / 180;

export const sinDeg = (angleDeg: number): number => Math.sin(angleDeg * RADIANS);
export const cosDeg = (angleDeg: number): number => Math.cos(angleDeg * RADIANS);
export const tanDeg = (angleDeg: number): number => Math.tan(angleDeg * RADIANS);
export const atan2Deg = (y: number, x: number): number => Math.atan2(y, x) / RADIANS;

/** The remainder from 0 up to the period, for negative values too. */
export const wrap = (value: number, period: number): number => ((value % period) + period) % period;

/** The same angle from −180 to 180. */
export const signedDeg = (angleDeg: number): number => angleDeg - 360 * Math.round(angleDeg / 360);
