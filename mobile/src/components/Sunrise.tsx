import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { sunriseSvg, sunriseViews } from '../theme/sunrise';

/** The app's picture. It fills its parent, behind whatever follows it. */
export const Sunrise = memo(function Sunrise({ view }: { view: keyof typeof sunriseViews }): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <SvgXml xml={sunriseSvg} viewBox={sunriseViews[view]} width="100%" height="100%" />
    </View>
  );
});
