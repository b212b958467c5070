import { COMPASS_STEP_DEG, compassPointOf, compassPoints } from '@sunrafter/shared/solar/faceEdits';
import { heading } from '@sunrafter/shared/solar/ground';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { brand, radius, size, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

/** The least ring on which eight thumb-sized points do not overlap. */
const RING = 63;
const MIDDLE = RING + size.touch / 2;

/** The way that a face looks, as a needle among eight points to tap. */
export function Compass({
  azimuthDeg,
  onPick,
}: {
  azimuthDeg: number;
  onPick(azimuthDeg: number): void;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const picked = Number.isFinite(azimuthDeg) ? compassPointOf(azimuthDeg) : undefined;
  return (
    <View role="radiogroup" aria-label={t('roof.compass.label')}>
      <Svg width={2 * MIDDLE} height={2 * MIDDLE}>
        <G transform={`translate(${MIDDLE} ${MIDDLE})`}>
          <Circle r={MIDDLE - 1} fill={theme.field} stroke={theme.border} />
          <Circle r={RING - size.touch / 2} fill="none" stroke={theme.hairline} />
          {picked && (
            <G transform={`rotate(${azimuthDeg})`}>
              <Path d="M0 -40L8 0H-8Z" fill={brand.orange} />
              <Path d="M0 26L8 0H-8Z" fill={theme.track} />
            </G>
          )}
          <Circle r={3} fill={theme.text} />
        </G>
      </Svg>
      {compassPoints.map((point, index) => {
        const { x, y } = heading(index * COMPASS_STEP_DEG);
        return (
          <Touchable
            key={point}
            role="radio"
            aria-checked={point === picked}
            aria-label={t(`roof.compass.name.${point}`)}
            onPress={() => onPick(index * COMPASS_STEP_DEG)}
            style={[styles.target, { left: RING * (1 + x), top: RING * (1 - y) }]}
          >
            <View style={[styles.point, point === picked && styles.picked]}>
              <Text
                variant={index % 2 ? 'caption' : 'label'}
                tone={point === picked ? 'onFill' : 'secondary'}
                maxFontSizeMultiplier={1.1}
              >
                {t(`roof.compass.letter.${point}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    padding: space.xs + 2,
    borderRadius: radius.pill,
  },
  point: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  picked: { backgroundColor: brand.orange },
});
