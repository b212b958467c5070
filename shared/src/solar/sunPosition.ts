/**
 * The sun's place in the sky, by the formulas of Jean Meeus, "Astronomical Algorithms" (2nd edition): chapters
 * 25 (solar coordinates), 12 (sidereal time), 13 (horizontal coordinates) and 16 (refraction).
 */
import { DAY_MS } from '../dates';
import { atan2Deg, cosDeg, sinDeg, tanDeg, wrap } from './angles';

export interface SunPosition {
  /** Clockwise from north. */
  azimuthDeg: number;
  /** Above the horizon as it is seen, lifted by refraction. */
  elevationDeg: number;
}

const J2000_MS = Date.UTC(2000, 0, 1, 12);

/** Where the sun stands overhead: its declination, and its hour angle at Greenwich. */
function subsolarPoint(at: Date): { declinationDeg: number; hourAngleDeg: number } {
  const days = (at.getTime() - J2000_MS) / DAY_MS;
  const centuries = days / 36_525;

  const meanLongitudeDeg = 280.46646 + centuries * (36_000.76983 + centuries * 0.0003032);
  const anomalyDeg = 357.52911 + centuries * (35_999.05029 - centuries * 0.0001537);
  const centreDeg =
    (1.914602 - centuries * (0.004817 + centuries * 0.000014)) * sinDeg(anomalyDeg) +
    (0.019993 - centuries * 0.000101) * sinDeg(2 * anomalyDeg) +
    0.000289 * sinDeg(3 * anomalyDeg);
  const lunarNodeDeg = 125.04 - 1934.136 * centuries;
  const nutationDeg = -0.00478 * sinDeg(lunarNodeDeg);
  const longitudeDeg = meanLongitudeDeg + centreDeg - 0.00569 + nutationDeg;
  const obliquityDeg = 23.4392911 - 0.0130042 * centuries + 0.00256 * cosDeg(lunarNodeDeg);

  const [x, y] = [cosDeg(longitudeDeg), cosDeg(obliquityDeg) * sinDeg(longitudeDeg)];
  const siderealDeg =
    280.46061837 + 360.98564736629 * days + 0.000387933 * centuries ** 2 + nutationDeg * cosDeg(obliquityDeg);
  return {
    declinationDeg: atan2Deg(sinDeg(obliquityDeg) * sinDeg(longitudeDeg), Math.hypot(x, y)),
    hourAngleDeg: siderealDeg - atan2Deg(y, x),
  };
}

/** Sæmundsson's formula, for 1010 hPa and 10 °C. It fails below −1°, so it is held there. */
function refractionDeg(trueElevationDeg: number): number {
  const elevationDeg = Math.max(trueElevationDeg, -1);
  return Math.max(0, 1.02 / tanDeg(elevationDeg + 10.3 / (elevationDeg + 5.11)) / 60);
}

export function sunPosition(at: Date, lat: number, lng: number): SunPosition {
  const { declinationDeg, hourAngleDeg } = subsolarPoint(at);
  const towardsMeridian = cosDeg(declinationDeg) * cosDeg(hourAngleDeg + lng);
  const east = -cosDeg(declinationDeg) * sinDeg(hourAngleDeg + lng);
  const north = cosDeg(lat) * sinDeg(declinationDeg) - sinDeg(lat) * towardsMeridian;
  const up = sinDeg(lat) * sinDeg(declinationDeg) + cosDeg(lat) * towardsMeridian;
  const elevationDeg = atan2Deg(up, Math.hypot(east, north));
  return { azimuthDeg: wrap(atan2Deg(east, north), 360), elevationDeg: elevationDeg + refractionDeg(elevationDeg) };
}
