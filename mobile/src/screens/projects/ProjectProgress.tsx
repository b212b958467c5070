import type { Project } from '@sunrafter/shared/entities/project';
import { wholeProgressOf } from '@sunrafter/shared/entities/task';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useRelated } from '../../hooks/useRecords';
import { statusColors } from '../../theme/tokens';

export function ProjectProgress({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const percent = wholeProgressOf(useRelated('task', 'projectId', project.id));
  return (
    <Row>
      <Stack grow>
        <ProgressBar percent={percent} label={t('projects.progress')} color={statusColors[project.stage]} />
      </Stack>
      <Text variant="tag" tone="secondary" tabular>
        {format.percent(percent)}
      </Text>
    </Row>
  );
}
