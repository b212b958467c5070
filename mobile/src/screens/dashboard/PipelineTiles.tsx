import { useNavigation } from '@react-navigation/native';
import { activeStages } from '@sunrafter/shared/entities/project';
import { openStatuses } from '@sunrafter/shared/entities/request';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { Dot } from '../../components/ValueBar';
import { useFormat } from '../../hooks/useFormat';
import { useTable } from '../../hooks/useRecords';
import { useStatusNames } from '../../hooks/useStatusNames';
import type { TabProps } from '../../navigation/routes';
import { radius, size, space, statusColors } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Tile } from './Tile';

type Navigation = TabProps<'Dashboard'>['navigation'];

interface Props<Step> {
  title: string;
  steps: readonly Step[];
  nameOf(step: Step): string;
  countOf(step: Step): number;
  /** Without a step, opens all of them. */
  onOpen(step?: Step): void;
}

function PipelineTile<Step extends keyof typeof statusColors>({
  title,
  steps,
  nameOf,
  countOf,
  onOpen,
}: Props<Step>): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const counts = steps.map((step) => ({ step, count: countOf(step) }));
  const total = counts.reduce((sum, { count }) => sum + count, 0);
  return (
    <Tile title={title} value={format.number(total)} onPress={() => onOpen()}>
      <Row gap="xs" aria-hidden>
        {!total && <View style={[styles.segment, styles.none]} />}
        {counts.map(
          ({ step, count }) =>
            count > 0 && (
              <View key={step} style={[styles.segment, { flexGrow: count, backgroundColor: statusColors[step] }]} />
            ),
        )}
      </Row>
      <Row wrap justify="space-between" style={styles.steps}>
        {counts.map(({ step, count }) => (
          <Touchable
            key={step}
            aria-label={`${nameOf(step)}: ${format.number(count)}`}
            onPress={() => onOpen(step)}
            style={styles.step}
          >
            <Row gap="xs">
              <Dot color={statusColors[step]} />
              <Text variant="strong" tone={count ? 'text' : 'muted'} tabular>
                {format.number(count)}
              </Text>
            </Row>
            <Text variant="caption" tone="muted">
              {nameOf(step)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Tile>
  );
}

export function RequestsTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const requests = useTable('request');
  return (
    <PipelineTile
      title={t('dashboard.openRequests')}
      steps={openStatuses}
      nameOf={useStatusNames().statusName}
      countOf={(status) => requests.where('status', status).length}
      onOpen={(status) => navigation.navigate('Requests', { status: status ?? 'open' })}
    />
  );
}

export function ProjectsTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const projects = useTable('project');
  return (
    <PipelineTile
      title={t('dashboard.activeProjects')}
      steps={activeStages}
      nameOf={useStatusNames().stageName}
      countOf={(stage) => projects.where('stage', stage).length}
      onOpen={(stage) => navigation.navigate('Projects', { stage: stage ?? 'active' })}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  segment: { minWidth: space.sm, height: space.sm, borderRadius: radius.pill },
  none: { flexGrow: 1, backgroundColor: theme.track },
  steps: { marginTop: space.xs, columnGap: space.xs, rowGap: 0 },
  step: { minWidth: size.touch, minHeight: size.control, maxWidth: '100%', justifyContent: 'center' },
}));
