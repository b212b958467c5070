import { positionOf, toLngLat } from '@sunrafter/shared/solar/ground';
import type { Size } from '@sunrafter/shared/solar/polygon';
import { faceShapes } from '@sunrafter/shared/solar/roofPlan';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import type { Draft } from '../draft';
import { useMaps } from '../useMaps';
import { CanvasControls } from './CanvasControls';
import { GroundGrid } from './GroundGrid';
import { useCanvasGestures, type CanvasTools } from './useCanvasGestures';
import { cameraOn, zoomed, type Camera, type Viewport } from './viewport';

interface Props extends CanvasTools {
  draft: Draft;
  hint: string;
  refusal?: string;
  /** The drawing, as SVG elements. */
  children(view: Viewport): ReactNode;
}

function SizedCanvas({ size, draft, hint, refusal, children, ...tools }: Props & { size: Size }): ReactElement {
  const { t } = useTranslation();
  const maps = useMaps();
  const wholeRoof = () => ({ faceCount: draft.faces.length, points: faceShapes(draft).flat() });
  const [framing, setFraming] = useState<ReturnType<typeof wholeRoof> & { camera?: Camera }>(wholeRoof);
  // A measured face may land out of sight. A traced one is in view, and so is the rest of the roof still to trace.
  if (framing.faceCount !== draft.faces.length)
    setFraming(draft.faces.at(-1)?.measured ? wholeRoof() : { ...framing, faceCount: draft.faces.length });

  const viewOf = ({ camera, points }: typeof framing): Viewport => ({ ...size, ...(camera ?? cameraOn(points, size)) });
  const moveCamera = (move: (view: Viewport) => Camera): void =>
    setFraming((current) => ({ ...current, camera: move(viewOf(current)) }));
  const view = viewOf(framing);
  const { gesture, listeners } = useCanvasGestures(view, moveCamera, tools);
  const Imagery = draft.hasSite ? maps?.Imagery : undefined;

  return (
    <>
      {Imagery && <Imagery {...view} centre={positionOf(toLngLat(draft, view.centre))} />}
      <GestureDetector gesture={gesture}>
        <View {...listeners} accessible role="img" aria-label={t('roof.canvas.label')} style={StyleSheet.absoluteFill}>
          <View style={styles.drawing}>
            <Svg {...size}>
              {!Imagery && <GroundGrid view={view} />}
              {children(view)}
            </Svg>
          </View>
        </View>
      </GestureDetector>
      <CanvasControls
        pixelsPerM={view.pixelsPerM}
        hint={hint}
        refusal={refusal}
        onZoom={(factor) => moveCamera((current) => zoomed(current, factor))}
        onFit={() => setFraming(wholeRoof())}
      />
    </>
  );
}

/** The roof from above, on the satellite map or on a grid, to pan, zoom and tap. It fills its parent. */
export function RoofCanvas(props: Props): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && <SizedCanvas {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
