import type { Face, Roof } from '@sunrafter/shared/entities/roofDesign';
import { along, distance, edgesOf, type Point } from '@sunrafter/shared/solar/polygon';
import { usableSpans } from '@sunrafter/shared/solar/setback';
import { footprintOf, slopeOf } from '@sunrafter/shared/solar/slope';
import type { ReactElement } from 'react';
import { Circle, G, Path, Polyline, Rect, Text } from 'react-native-svg';
import { useFormat } from '../../../hooks/useFormat';
import { useMeasures } from '../../../hooks/useMeasures';
import { brand, typeScale } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { toScreen, type Viewport } from '../canvas/viewport';

const { fontFamily, fontSize } = typeScale.tag;
const TAG_HEIGHT = 22;

/** A shorter edge has no room for its length between the handles. */
const LEAST_LABELLED_PX = 56;

function Tag({ at, text }: { at: Point; text: string }): ReactElement {
  const theme = useTheme();
  const width = Math.max(TAG_HEIGHT, text.length * fontSize * 0.58 + 12);
  return (
    <G transform={`translate(${at.x} ${at.y})`}>
      <Rect
        x={-width / 2}
        y={-TAG_HEIGHT / 2}
        width={width}
        height={TAG_HEIGHT}
        rx={TAG_HEIGHT / 2}
        fill={theme.footer}
        stroke={theme.hairline}
      />
      <Text y={fontSize / 3} textAnchor="middle" fontFamily={fontFamily} fontSize={fontSize} fill={theme.text}>
        {text}
      </Text>
    </G>
  );
}

interface OutlineProps {
  view: Viewport;
  corners: readonly Point[];
  /** An outline that is still being traced has none. Its lengths are as seen from above, and a face's on the slope. */
  face?: Face;
}

/** Handles on the corners, and lengths on the edges. */
export function OutlineMarks({ view, corners, face }: OutlineProps): ReactElement {
  const format = useFormat();
  const { m } = useMeasures();
  const handles = corners.map((corner) => toScreen(view, corner));
  const measured = face ? slopeOf(face).edges : edgesOf(corners).slice(0, -1);
  return (
    <>
      {!face && (
        <Polyline
          points={handles.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill={brand.orange}
          fillOpacity={0.15}
          stroke={brand.orange}
          strokeWidth={2.5}
        />
      )}
      {edgesOf(handles).map(
        (edge, index) =>
          measured[index] &&
          distance(...edge) >= LEAST_LABELLED_PX && (
            <Tag key={index} at={along(edge, 0.5)} text={format.measure(distance(...measured[index]), m)} />
          ),
      )}
      {handles.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={face || index ? 7 : 10}
          fill={brand.white}
          stroke={brand.orange}
          strokeWidth={3}
        />
      ))}
    </>
  );
}

/** A face's number, with an arrow down its slope. It sits on the face even if that is concave. */
export function FaceMark({ view, roof, face }: { view: Viewport; roof: Roof; face: Face }): ReactElement {
  const { width, height } = slopeOf(face);
  const [{ from, to } = { from: 0, to: width }] = usableSpans(face, height * 0.49, height * 0.51);
  const at = toScreen(view, footprintOf(roof, face).toGround({ x: (from + to) / 2, y: height / 2 }));
  return (
    <>
      <Path
        d="M0 -23l7 9h-14Z"
        transform={`translate(${at.x} ${at.y}) rotate(${face.azimuthDeg})`}
        fill={brand.white}
      />
      <Tag at={at} text={String(roof.faces.indexOf(face) + 1)} />
    </>
  );
}
