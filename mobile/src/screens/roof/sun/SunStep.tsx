import { roofKwp, type Roof } from '@sunrafter/shared/entities/roofDesign';
import { compassPointOf } from '@sunrafter/shared/solar/faceEdits';
import { isUp, litPanelCount } from '@sunrafter/shared/solar/sunlight';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { space } from '../../../theme/tokens';
import { Hint } from '../Hint';
import { Workbench } from '../Workbench';
import { DayPicker } from './DayPicker';
import { HourSlider } from './HourSlider';
import { RoofView } from './RoofView';
import { clockText, SunClock, useSunDay, useSunMoment } from './SunClock';

function Whereabouts(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { sun } = useSunMoment();
  if (!isUp(sun)) return <Hint hint={t('roof.sun.down')} />;
  const direction = t(`roof.compass.name.${compassPointOf(sun.azimuthDeg)}`);
  return <Hint hint={t('roof.sun.up', { elevation: format.number(sun.elevationDeg, 0), direction })} />;
}

function LitPanels({ roof }: { roof: Roof }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [lit, all] = [litPanelCount(roof, useSunMoment().sun), roof.panels.length];
  return useMemo(
    () => (
      <Stat
        value={t('roof.sun.share', { lit: format.number(lit), all: format.number(all) })}
        label={t('roof.sun.lit')}
      />
    ),
    [t, format, lit, all],
  );
}

function Hour(): ReactElement {
  const { minute } = useSunMoment();
  const { zone } = useSunDay();
  return (
    <Row gap="xs" align="baseline">
      <Text variant="title" tabular maxFontSizeMultiplier={1.2}>
        {clockText(minute)}
      </Text>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
        {zone}
      </Text>
    </Row>
  );
}

interface Props {
  roof: Roof;
  revision: number;
  actions: ReactNode;
}

export function SunStep({ roof, revision, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stage = (
    <>
      <RoofView key={revision} roof={roof} />
      <Row style={styles.readout}>
        <Whereabouts />
      </Row>
      <View style={styles.actions}>{actions}</View>
    </>
  );

  return (
    <SunClock site={roof}>
      <Workbench stage={stage}>
        <Row wrap align="stretch">
          <View style={styles.figure}>
            <Stat value={format.number(roof.panels.length)} label={t('roof.steps.panels')} />
          </View>
          <View style={styles.figure}>
            <Stat value={format.number(roofKwp(roof))} label={t('roof.sun.kwp')} />
          </View>
          <View style={styles.figure}>
            <LitPanels roof={roof} />
          </View>
        </Row>
        <Card style={styles.clock}>
          <Row justify="space-between">
            <DayPicker />
            <Hour />
          </Row>
          <HourSlider />
        </Card>
        <Text variant="caption" tone="muted" align="center">
          {t('roof.sun.note')}
        </Text>
      </Workbench>
    </SunClock>
  );
}

const styles = StyleSheet.create({
  readout: { padding: space.sm, pointerEvents: 'none' },
  actions: { position: 'absolute', top: space.sm, right: space.sm },
  // Tiles as wide as their figures share one line on a narrow phone, which keeps the slider in sight.
  figure: { flexGrow: 1 },
  clock: { padding: space.md, gap: space.xs },
});
