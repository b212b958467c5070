import type { Roof } from '@sunrafter/shared/entities/roofDesign';
import { exposureOf } from '@sunrafter/shared/solar/sunlight';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Loading } from '../../../components/EmptyState';
import { useServices } from '../../../hooks/useServices';
import type { SceneState, ToScene } from '../../../scene/messages';
import { scenePage } from '../../../scene/page.generated';
import type { WebPageHandle } from '../../../services/roof';
import { roofModel, sunPath, vectorTo } from './sceneModel';
import { useSunDay, useSunMoment } from './SunClock';

/**
 * The roof in 3D. Moving the sun sends the page only its direction and one number for each face. The page builds one
 * roof, so another needs another `key`.
 */
export function RoofView({ roof }: { roof: Roof }): ReactElement {
  const { t } = useTranslation();
  const { WebPage } = useServices();
  const { sunAt } = useSunDay();
  const { sun } = useSunMoment();
  const page = useRef<WebPageHandle>(null);
  // A new object for each report, so that a page which the system has restarted is sent everything again.
  const [report, setReport] = useState<{ state: SceneState }>();
  const receive = useCallback((state: string) => setReport({ state: state as SceneState }), []);
  const send = useCallback(
    (compose: () => ToScene) => {
      if (report?.state === 'ready') page.current?.post(JSON.stringify(compose()));
    },
    [report],
  );

  useEffect(() => {
    const compass = (['n', 'e', 's', 'w'] as const).map((point) => t(`roof.compass.letter.${point}`));
    send(() => ({ roof: roofModel(roof, compass) }));
  }, [send, roof, t]);
  useEffect(() => send(() => ({ sunPath: sunPath(sunAt) })), [send, sunAt]);
  useEffect(
    () => send(() => ({ light: { sun: vectorTo(sun), exposures: roof.faces.map((face) => exposureOf(sun, face)) } })),
    [send, roof, sun],
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.middle]}>
      {!report && <Loading />}
      {report?.state === 'unavailable' ? (
        <EmptyState icon={MonitorOff} title={t('roof.sun.no3d')} message={t('roof.sun.no3dHint')} />
      ) : (
        <View style={StyleSheet.absoluteFill}>
          <WebPage ref={page} html={scenePage} label={t('roof.sun.view')} onMessage={receive} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ middle: { justifyContent: 'center' } });
