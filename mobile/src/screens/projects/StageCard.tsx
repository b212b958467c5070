import type { Project } from '@sunrafter/shared/entities/project';
import { isOpenTask } from '@sunrafter/shared/entities/task';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRelated } from '../../hooks/useRecords';
import { useStatusNames } from '../../hooks/useStatusNames';
import { radius, size, space, statusColors } from '../../theme/tokens';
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
        <Touchable
          aria-label={t('projects.changeStage', { stage })}
          onPress={() => setPicking(true)}
          style={styles.target}
        >
          <Row gap="xs" style={[styles.pill, { backgroundColor: statusColors[project.stage] }]}>
            <Text variant="label" tone="onFill" numberOfLines={1} style={styles.label}>
              {stage}
            </Text>
            <Icon icon={ChevronDown} tone="onFill" size={16} />
          </Row>
        </Touchable>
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
  target: { minHeight: size.touch, maxWidth: '60%', justifyContent: 'center', borderRadius: radius.pill },
  pill: { paddingVertical: space.xs + 2, paddingLeft: space.md, paddingRight: space.sm, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
