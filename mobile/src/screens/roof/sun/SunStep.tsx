import { roofKwp, type Roof } from '@sunrafter/shared/entities/roofDesign';
import { compassPointOf } from '@sunrafter/shared/solar/faceEdits';
import { isUp, litPanelCount, siteOffsetMinutes, sunOnDay } from '@sunrafter/shared/solar/sunlight';
import dayjs from 'dayjs';
import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useNow';
import { space } from '../../../theme/tokens';
import { Hint } from '../Hint';
import { Workbench } from '../Workbench';
import { DayPicker } from './DayPicker';
import { clockText, HourSlider } from './HourSlider';
import { RoofView } from './RoofView';

const NOON = 12 * 60;

/** `UTC+2`, `UTC−3:30` */
const offsetText = (minutes: number): string =>
  `UTC${minutes < 0 ? '−' : '+'}${clockText(Math.abs(minutes)).replace(/^0|:00$/g, '')}`;

const Figures = memo(function Figures({ roof, litCount }: { roof: Roof; litCount: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const all = format.number(roof.panels.length);
  return (
    <Row wrap align="stretch">
      <Stat value={all} label={t('roof.steps.panels')} />
      <Stat value={format.number(roofKwp(roof))} label={t('roof.sun.kwp')} />
      <Stat value={t('roof.sun.share', { lit: format.number(litCount), all })} label={t('roof.sun.lit')} />
    </Row>
  );
});

export function SunStep({
  roof,
  revision,
  actions,
}: {
  roof: Roof;
  revision: number;
  actions: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [day, setDay] = useState(useToday());
  const [minute, setMinute] = useState(NOON);
  const offset = useMemo(() => siteOffsetMinutes(roof.lng, dayjs(day).hour(12).utcOffset()), [roof, day]);
  const sunAt = useMemo(() => sunOnDay(roof, day, offset), [roof, day, offset]);
  const sun = useMemo(() => sunAt(minute), [sunAt, minute]);

  const whereabouts = isUp(sun)
    ? t('roof.sun.up', {
        elevation: format.number(sun.elevationDeg, 0),
        direction: t(`roof.compass.name.${compassPointOf(sun.azimuthDeg)}`),
      })
    : t('roof.sun.down');
  const stage = (
    <>
      <RoofView key={revision} roof={roof} sunAt={sunAt} sun={sun} />
      <Row style={styles.readout}>
        <Hint hint={whereabouts} />
      </Row>
      <View style={styles.actions}>{actions}</View>
    </>
  );

  return (
    <Workbench stage={stage}>
      <Figures roof={roof} litCount={litPanelCount(roof, sun)} />
      <Card style={styles.clock}>
        <Row justify="space-between">
          <DayPicker day={day} onChange={setDay} />
          <Row gap="xs" align="baseline">
            <Text variant="title" tabular maxFontSizeMultiplier={1.2}>
              {clockText(minute)}
            </Text>
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
              {offsetText(offset)}
            </Text>
          </Row>
        </Row>
        <HourSlider
          minute={minute}
          valueText={`${clockText(minute)} ${offsetText(offset)}`}
          sunAt={sunAt}
          onChange={setMinute}
        />
      </Card>
      <Text variant="caption" tone="muted" align="center">
        {t('roof.sun.note')}
      </Text>
    </Workbench>
  );
}

const styles = StyleSheet.create({
  readout: { padding: space.sm, pointerEvents: 'none' },
  actions: { position: 'absolute', top: space.sm, right: space.sm },
  clock: { padding: space.md, gap: space.xs },
});
