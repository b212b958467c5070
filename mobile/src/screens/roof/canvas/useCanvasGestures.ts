import { boundsOf, centreOf, minus, type Point } from '@sunrafter/shared/solar/polygon';
import { useRef, type SyntheticEvent, type WheelEvent } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { size } from '../../../theme/tokens';
import { fromScreen, panned, zoomed, type Camera, type Viewport } from './viewport';

/** How far a finger may slip and still be tapping. */
const SLIP_PX = 8;
const WHEEL_PX_PER_DOUBLING = 300;

/** Something that a finger has taken hold of. `by` is how far it has moved on the ground since then. */
export interface Drag {
  move(by: Point): void;
  /** Without `by`, the drag was interrupted. */
  end(by?: Point): void;
}

/** Points are on the ground, and `reachM` is the radius that a fingertip covers there. */
export interface CanvasTools {
  onTap(point: Point, reachM: number): void;
  /** Unless it returns a drag, the finger pans the canvas. */
  onGrab?(point: Point, reachM: number): Drag | undefined;
}

/** A browser follows a tap with a click, which would land on whatever sheet the tap has just opened. */
function onTouchEnd(event: SyntheticEvent): void {
  if (event.cancelable) event.preventDefault();
}

export function useCanvasGestures(
  view: Viewport,
  moveCamera: (move: (view: Viewport) => Camera) => void,
  { onTap, onGrab }: CanvasTools,
): { gesture: ComposedGesture; listeners: object } {
  const touch = useRef<{ start: Point; drag?: Drag }>({ start: view.centre });
  const focalPoint = useRef<Point>(undefined);
  const reachM = size.touch / 2 / view.pixelsPerM;
  const travelled = (finger: Point): Point => minus(fromScreen(view, finger), touch.current.start);

  function release(by?: Point): void {
    touch.current.drag?.end(by);
    touch.current.drag = undefined;
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLIP_PX)
    .maxDuration(10_000)
    .onStart((finger) => onTap(fromScreen(view, finger), reachM));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(SLIP_PX)
    .averageTouches(true)
    .onBegin((finger) => void (touch.current = { start: fromScreen(view, finger) }))
    .onStart(() => void (touch.current.drag = onGrab?.(touch.current.start, reachM)))
    .onChange(({ numberOfPointers, changeX, changeY, x, y }) => {
      if (numberOfPointers > 1) release();
      if (touch.current.drag) touch.current.drag.move(travelled({ x, y }));
      else moveCamera((current) => panned(current, { x: changeX, y: changeY }));
    })
    .onFinalize((finger, isLifted) => release(isLifted ? travelled(finger) : undefined));

  // `focalX` and `focalY` are relative to the canvas on phones and to the window in browsers, so use `allTouches`.
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesMove(({ allTouches }) => {
      focalPoint.current = centreOf(boundsOf(allTouches));
    })
    .onChange(({ scaleChange }) => moveCamera((current) => zoomed(current, scaleChange, focalPoint.current)));

  function onWheel({ deltaY, clientX, clientY, currentTarget }: WheelEvent): void {
    const focus = minus({ x: clientX, y: clientY }, currentTarget.getBoundingClientRect());
    moveCamera((current) => zoomed(current, 2 ** (-deltaY / WHEEL_PX_PER_DOUBLING), focus));
  }

  return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap), listeners: { onWheel, onTouchEnd } };
}
