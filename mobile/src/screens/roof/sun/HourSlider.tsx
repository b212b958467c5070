import { DAY_MINUTES, isUp } from '@sunrafter/shared/solar/sunlight';
import type { SunPosition } from '@sunrafter/shared/solar/sunPosition';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { roofColors } from '../../../theme/roofColors';
import { brand, radius, size, space } from '../../../theme/tokens';
import { clockText, twoDigits, useSunDay, useSunMoment } from './SunClock';

const STEP_MINUTES = 5;
const THUMB = 26;
const TRACK_STOPS = 48;

/** How far keys and a screen reader's swipes move the hour. */
const NUDGES: Record<string, number> = {
  increment: 30,
  decrement: -30,
  ArrowRight: 15,
  ArrowUp: 15,
  ArrowLeft: -15,
  ArrowDown: -15,
  End: DAY_MINUTES,
  Home: -DAY_MINUTES,
};
const SWIPES = [{ name: 'increment' }, { name: 'decrement' }];

const onStep = (minute: number): number =>
  Math.min(DAY_MINUTES, Math.max(0, Math.round(minute / STEP_MINUTES) * STEP_MINUTES));

const colorOf = (sun: SunPosition): string =>
  !isUp(sun)
    ? roofColors.night
    : sun.elevationDeg < 10
      ? brand.orange
      : sun.elevationDeg < 18
        ? brand.amber
        : brand.sun;

/** The day's light along the hours. It takes the touches, and is not drawn again while the thumb moves. */
const Track = memo(function Track(): ReactElement {
  const { sunAt, setMinute } = useSunDay();
  const [width, setWidth] = useState(0);
  const slide = useMemo(() => {
    const moveTo = ({ x }: { x: number }): void => setMinute(onStep(((x - THUMB / 2) / (width - THUMB)) * DAY_MINUTES));
    return Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveTo).onUpdate(moveTo);
  }, [width, setMinute]);
  const [first, second, ...rest] = Array.from({ length: TRACK_STOPS + 1 }, (_, stop) =>
    colorOf(sunAt((stop * DAY_MINUTES) / TRACK_STOPS)),
  );

  return (
    <GestureDetector gesture={slide}>
      <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.touch}>
        <LinearGradient
          colors={[first!, second!, ...rest]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.track}
        />
        <Row justify="space-between">
          {[0, 6, 12, 18, 24].map((hour) => (
            <Text key={hour} variant="caption" tone="muted" align="center" style={styles.hour}>
              {twoDigits(hour)}
            </Text>
          ))}
        </Row>
      </View>
    </GestureDetector>
  );
});

export function HourSlider(): ReactElement {
  const { t } = useTranslation();
  const { zone, setMinute } = useSunDay();
  const { minute } = useSunMoment();
  const nudge = (name: string): void => setMinute(onStep(minute + (NUDGES[name] ?? 0)));
  const keyboard = { onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => nudge(nativeEvent.key) };
  return (
    <View
      {...keyboard}
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t('roof.sun.hour')}
      aria-valuemin={0}
      aria-valuemax={DAY_MINUTES}
      aria-valuenow={minute}
      aria-valuetext={`${clockText(minute)} ${zone}`}
      accessibilityActions={SWIPES}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
    >
      <Track />
      <View style={styles.run}>
        <View style={[styles.thumb, { left: `${(100 * minute) / DAY_MINUTES}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touch: { minHeight: size.control },
  track: { height: space.sm, margin: THUMB / 2, borderRadius: radius.pill },
  hour: { minWidth: THUMB },
  run: { position: 'absolute', top: space.xs, left: 0, right: THUMB, pointerEvents: 'none' },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: brand.orange,
    backgroundColor: brand.white,
  },
});
