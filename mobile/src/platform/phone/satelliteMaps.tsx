import { metresPerDegree, toGround } from '@sunrafter/shared/solar/ground';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import { Text } from '../../components/Text';
import type { ImageryProps, PinMapProps } from '../../services/roof';
import { brand, size, space } from '../../theme/tokens';

const ROOF_ZOOM = 19;
const SETTLE_MS = 150;

/** At zoom 0, Google's world is this many points wide. */
const WORLD_POINTS = 256;

const fromAbove = {
  provider: PROVIDER_GOOGLE,
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  style: StyleSheet.absoluteFill,
} as const;

export function PinMap({ pin, label, onPin }: PinMapProps): ReactElement {
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const [dropped, setDropped] = useState<LatLng>();
  const { lat: latitude, lng: longitude } = pin ?? {};

  // A pin from a search or the device is flown to. One dropped here is in sight already.
  const isInSight = dropped?.latitude === latitude && dropped?.longitude === longitude;
  useEffect(() => {
    if (!isReady || isInSight || latitude === undefined || longitude === undefined) return;
    map.current?.animateCamera({ center: { latitude, longitude }, zoom: ROOF_ZOOM });
  }, [isReady, isInSight, latitude, longitude]);

  function drop({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    setDropped(coordinate);
    onPin({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={map}
      {...fromAbove}
      mapType="hybrid"
      accessibilityLabel={label}
      onMapReady={() => setReady(true)}
      onPress={drop}
      onPoiClick={drop}
    >
      {pin && (
        <Marker
          draggable
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          pinColor={brand.orange}
          onDragEnd={drop}
        />
      )}
    </MapView>
  );
}

/**
 * The map answers late, and zooms in only as far as it has pictures. So whatever region it reports is shifted and
 * scaled to lie exactly under the drawing, and it is asked for a better one once the fingers rest.
 */
export function Imagery({ centre, pixelsPerM, width }: ImageryProps): ReactElement {
  const { t } = useTranslation();
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const [shown, setShown] = useState<Region>();
  const { lat: latitude, lng: longitude } = centre;
  const pixelsPerDeg = metresPerDegree(latitude).x * pixelsPerM;
  const zoom = Math.log2((360 * pixelsPerDeg) / WORLD_POINTS);

  useEffect(() => {
    if (!isReady) return;
    const timer = setTimeout(() => map.current?.setCamera({ center: { latitude, longitude }, zoom }), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isReady, latitude, longitude, zoom]);

  const offset = shown ? toGround(centre, [shown.longitude, shown.latitude]) : { x: 0, y: 0 };
  const scale = shown ? (shown.longitudeDelta * pixelsPerDeg) / width : 1;
  const transform = [{ translateX: offset.x * pixelsPerM }, { translateY: -offset.y * pixelsPerM }, { scale }];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <View style={[StyleSheet.absoluteFill, { transform }]}>
        <MapView
          ref={map}
          {...fromAbove}
          mapType="satellite"
          initialCamera={{ center: { latitude, longitude }, zoom, heading: 0, pitch: 0 }}
          onMapReady={() => setReady(true)}
          onRegionChangeComplete={(region) => setShown(region)}
        />
      </View>
      {/* Scaling the map up pushes its own logo out of sight. */}
      <Text variant="caption" style={styles.credit}>
        {t('roof.canvas.credit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  credit: {
    position: 'absolute',
    bottom: size.control,
    left: space.sm,
    paddingHorizontal: space.sm,
    color: brand.white,
    backgroundColor: brand.scrim,
  },
});
