import type { Roof } from '@sunrafter/shared/entities/roofDesign';
import { faceShapes, fitToPicture, panelShapes, svgPath } from '@sunrafter/shared/solar/roofPlan';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { roofColors } from '../../theme/roofColors';
import { brand, radius, space } from '../../theme/tokens';

const picture = { width: 76, height: 60 };

export const PlanThumbnail = memo(function PlanThumbnail({ roof }: { roof: Roof }): ReactElement {
  const project = fitToPicture(roof, picture, space.sm);
  return (
    <View aria-hidden>
      <Svg {...picture}>
        <Rect {...picture} rx={radius.field} fill={roofColors.night} />
        <Path
          d={svgPath(faceShapes(roof), project)}
          fill={roofColors.tiles}
          stroke={brand.orange}
          strokeLinejoin="round"
        />
        <Path
          d={svgPath(panelShapes(roof), project)}
          fill={roofColors.panel}
          stroke={roofColors.frame}
          strokeWidth={0.3}
        />
      </Svg>
    </View>
  );
});
