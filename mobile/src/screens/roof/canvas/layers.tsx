import type { Face, Panel, Roof } from '@sunrafter/shared/entities/roofDesign';
import { misfitsOf } from '@sunrafter/shared/solar/panelFit';
import { faceShapes, panelShapes, setbackShapes, svgPath, type Shapes } from '@sunrafter/shared/solar/roofPlan';
import { useMemo, type ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';
import { roofColors } from '../../../theme/roofColors';
import { brand } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { toScreen, type Viewport } from './viewport';

interface LayerProps extends Pick<PathProps, 'fill' | 'fillOpacity' | 'stroke' | 'strokeOpacity'> {
  view: Viewport;
  shapes: Shapes;
  strokePx?: number;
}

/** Shapes on the ground as one path. Panning and zooming change only its transform, however many shapes it has. */
export function Layer({ view, shapes, strokePx = 1, fill = 'none', ...paint }: LayerProps): ReactElement | null {
  const path = useMemo(() => svgPath(shapes), [shapes]);
  const { pixelsPerM } = view;
  const { x, y } = toScreen(view, { x: 0, y: 0 });
  if (!path) return null;
  return (
    <Path
      {...paint}
      d={path}
      fill={fill}
      strokeWidth={strokePx / pixelsPerM}
      strokeLinejoin="round"
      transform={`matrix(${pixelsPerM} 0 0 ${-pixelsPerM} ${x} ${y})`}
    />
  );
}

interface RoofProps {
  view: Viewport;
  roof: Roof;
}

/** Red and crossed out, so that the colour is not the only sign. */
export function RefusedPanels({ view, roof, panels }: RoofProps & { panels: readonly Panel[] }): ReactElement {
  const shapes = useMemo(
    () =>
      panelShapes(roof, panels).flatMap((corners) => [corners, [corners[0]!, corners[2]!], [corners[1]!, corners[3]!]]),
    [roof, panels],
  );
  return <Layer view={view} shapes={shapes} fill={roofColors.refused} fillOpacity={0.85} stroke={brand.white} />;
}

/** The faces with their setback lines and panels. */
export function RoofLayers({
  view,
  roof,
  selected,
  opacity,
}: RoofProps & { selected?: Face; opacity: number }): ReactElement {
  const theme = useTheme();
  const plan = useMemo(
    () => ({
      faces: faceShapes(roof),
      setbacks: setbackShapes(roof),
      panels: panelShapes(roof),
      misfits: [...misfitsOf(roof).keys()],
    }),
    [roof],
  );
  return (
    <>
      {plan.faces.map((shape, index) => (
        <Layer
          key={index}
          view={view}
          shapes={[shape]}
          fill={roofColors.tiles}
          fillOpacity={opacity}
          stroke={theme.secondary}
          strokePx={1.5}
        />
      ))}
      <Layer view={view} shapes={plan.setbacks} stroke={roofColors.setback} />
      <Layer
        view={view}
        shapes={plan.panels}
        fill={roofColors.panel}
        stroke={roofColors.frame}
        strokePx={Math.min(1, view.pixelsPerM / 20)}
      />
      {selected && <Layer view={view} shapes={faceShapes(roof, [selected])} stroke={brand.orange} strokePx={2.5} />}
      <RefusedPanels view={view} roof={roof} panels={plan.misfits} />
    </>
  );
}
