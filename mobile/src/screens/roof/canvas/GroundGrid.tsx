import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useMeasures } from '../../../hooks/useMeasures';
import { useTheme } from '../../../theme/useTheme';
import { roundLength, toScreen, type Viewport } from './viewport';

const LEAST_SQUARE_PX = 12;

/** Squares of one metre or foot, or of a round multiple where those would be too fine. Every fifth line is stronger. */
export function GroundGrid({ view }: { view: Viewport }): ReactElement {
  const { border } = useTheme();
  const unitPx = useMeasures().m.scale * view.pixelsPerM;
  const squarePx = Math.max(1, roundLength(LEAST_SQUARE_PX / unitPx)) * unitPx;
  const pin = toScreen(view, { x: 0, y: 0 });

  function lines(pitch: number): string {
    let path = '';
    for (let x = pin.x % pitch; x < view.width; x += pitch) path += `M${x} 0V${view.height}`;
    for (let y = pin.y % pitch; y < view.height; y += pitch) path += `M0 ${y}H${view.width}`;
    return path;
  }

  return (
    <>
      <Path d={lines(squarePx)} stroke={border} strokeOpacity={0.14} />
      <Path d={lines(5 * squarePx)} stroke={border} strokeOpacity={0.2} />
    </>
  );
}
