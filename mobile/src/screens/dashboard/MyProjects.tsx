import { isActiveProject, type Project } from '@sunrafter/shared/entities/project';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { ShortList } from '../../components/ShortList';
import { useTable } from '../../hooks/useRecords';
import { useActor } from '../../hooks/useStore';
import { ProjectCard } from '../projects/ProjectCard';

/** Projects without a target date come last. */
const soonestFirst = ({ targetDate }: Project): string => targetDate ?? 'none';

/** The active projects whose team the member is on. */
export function MyProjects(): ReactElement | null {
  const { t } = useTranslation();
  const { id } = useActor();
  const projects = useTable('project')
    .sortedBy(soonestFirst)
    .filter((project) => isActiveProject(project) && project.teamIds.includes(id));
  if (!projects.length) return null;
  return (
    <Section title={t('dashboard.myProjects')}>
      <ShortList asCards first={3} items={projects} renderItem={(project) => <ProjectCard project={project} />} />
    </Section>
  );
}
