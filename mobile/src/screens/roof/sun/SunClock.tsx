import type { Position } from '@sunrafter/shared/solar/ground';
import { siteOffsetMinutes, sunOnDay } from '@sunrafter/shared/solar/sunlight';
import type { SunPosition } from '@sunrafter/shared/solar/sunPosition';
import dayjs from 'dayjs';
import { createContext, useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useToday } from '../../../hooks/useNow';

const NOON = 12 * 60;

interface SunDay {
  day: string;
  /** `UTC+2`, `UTC−3:30` */
  zone: string;
  sunAt(minute: number): SunPosition;
  setDay(day: string): void;
  setMinute(minute: number): void;
}

interface SunMoment {
  minute: number;
  sun: SunPosition;
}

const DayContext = createContext<SunDay | null>(null);
const MomentContext = createContext<SunMoment | null>(null);

export const useSunDay = (): SunDay => useContext(DayContext)!;
export const useSunMoment = (): SunMoment => useContext(MomentContext)!;

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const clockText = (minute: number): string => `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

/** Holds the chosen day and hour. A step of the slider renders only the few parts that ask for the moment. */
export function SunClock({ site, children }: { site: Position; children: ReactNode }): ReactElement {
  const [day, setDay] = useState(useToday());
  const [minute, setMinute] = useState(NOON);
  const sunDay = useMemo(() => {
    const offset = siteOffsetMinutes(site.lng, dayjs(day).hour(12).utcOffset());
    const zone = `UTC${offset < 0 ? '−' : '+'}${clockText(Math.abs(offset)).replace(/^0|:00$/g, '')}`;
    return { day, zone, sunAt: sunOnDay(site, day, offset), setDay, setMinute };
  }, [site, day]);
  const moment = useMemo(() => ({ minute, sun: sunDay.sunAt(minute) }), [sunDay, minute]);
  return (
    <DayContext value={sunDay}>
      <MomentContext value={moment}>{children}</MomentContext>
    </DayContext>
  );
}
