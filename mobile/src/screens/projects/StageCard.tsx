import type { Project } from '@sunrafter/shared/entities/project';
import { isOpenTask } from '@sunrafter/shared/entities/task';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { StatusPill } from '../../components/StatusPill';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { useRelated } from '../../hooks/useRecords';
import { useStatusNames } from '../../hooks/useStatusNames';
import { space, statusColors } from '../../theme/tokens';
import { ProjectProgress } from './ProjectProgress';
import { StageSheet } from './StageSheet';

/** Where the project stands, and the way to move it on. */
export function StageCard({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const stage = useStatusNames().stageName(project.stage);
  const tasks = useRelated('task', 'projectId', project.id);
  const [isPicking, setPicking] = useState(false);
  return (
    <Card raised style={styles.card}>
      <Row>
        <StatusPill
          status={stage}
          color={statusColors[project.stage]}
          label={t('projects.changeStage', { stage })}
          onPress={() => setPicking(true)}
        />
        <SyncMark id={project.id} field="stage" />
        <Text variant="small" tone="secondary" align="right" grow>
          {t('projects.tasksDone', { count: tasks.length, done: tasks.length - tasks.filter(isOpenTask).length })}
        </Text>
      </Row>
      <ProjectProgress project={project} />
      {isPicking && <StageSheet project={project} onClose={() => setPicking(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.sm, paddingBottom: space.md },
});
