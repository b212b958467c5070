import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { panned, unzoomed, zoomed } from './zoom';

const DOUBLE_TAP_SCALE = 3;
const SWIPE_PX = 60;

/** Pinch or double-tap zooms. A drag moves a zoomed picture, and is a swipe to the next or previous one otherwise. */
export function Zoomable({ onSwipe, children }: { onSwipe(step: 1 | -1): void; children: ReactNode }): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [{ scale, x, y }, setZoom] = useState(unzoomed);
  const isZoomed = scale > 1;

  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange, focalX, focalY }) =>
            setZoom((zoom) => zoomed(zoom, frame, scaleChange, focalX, focalY)),
          ),
        Gesture.Pan()
          .runOnJS(true)
          .maxPointers(1)
          .onChange(({ changeX, changeY }) => setZoom((zoom) => panned(zoom, frame, changeX, changeY)))
          .onEnd(({ translationX }, isWhole) => {
            if (isWhole && !isZoomed && Math.abs(translationX) > SWIPE_PX) onSwipe(translationX < 0 ? 1 : -1);
          }),
        Gesture.Tap()
          .runOnJS(true)
          .numberOfTaps(2)
          .onStart((tap) => setZoom(isZoomed ? unzoomed : zoomed(unzoomed, frame, DOUBLE_TAP_SCALE, tap.x, tap.y))),
      ),
    [frame, isZoomed, onSwipe],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <View style={[styles.picture, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
});
