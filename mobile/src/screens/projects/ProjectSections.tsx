import { can } from '@sunrafter/shared/entities/access';
import type { Project } from '@sunrafter/shared/entities/project';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar } from '../../components/Chips';
import { useRelated } from '../../hooks/useRecords';
import { useActor } from '../../hooks/useStore';
import { CalculationList } from '../calculator/CalculationList';
import { FileGrid } from '../files/FileGrid';
import { ProjectMoney } from '../ledger/ProjectMoney';
import { QuoteList } from '../quotes/QuoteList';
import { DesignList } from '../roof/DesignList';
import { ProjectStock } from '../stock/ProjectStock';
import { useMaterial } from '../stock/useMaterial';
import { ProjectTasks } from '../tasks/ProjectTasks';

/** The lists that belong to a project, one at a time. A role gets those whose records it may read. */
export function ProjectSections({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const job = { projectId: project.id };
  const tasks = useRelated('task', 'projectId', project.id);
  const files = useRelated('fileRecord', 'projectId', project.id);
  const entries = useRelated('ledgerEntry', 'projectId', project.id);
  const quotes = useRelated('quote', 'projectId', project.id);
  const calculations = useRelated('calcResult', 'projectId', project.id);
  const designs = useRelated('roofDesign', 'projectId', project.id);
  const material = useMaterial(project);

  const sections = (
    [
      { name: 'tasks', entity: 'task', items: tasks, list: <ProjectTasks {...job} tasks={tasks} /> },
      { name: 'files', entity: 'fileRecord', items: files, list: <FileGrid owner={job} /> },
      { name: 'stock', entity: 'stockMove', items: material, list: <ProjectStock {...job} material={material} /> },
      { name: 'money', entity: 'ledgerEntry', items: entries, list: <ProjectMoney {...job} entries={entries} /> },
      { name: 'quotes', entity: 'quote', items: quotes, list: <QuoteList quotes={quotes} job={job} /> },
      { name: 'calculations', entity: 'calcResult', items: calculations, list: <CalculationList job={job} /> },
      { name: 'designs', entity: 'roofDesign', items: designs, list: <DesignList job={job} /> },
    ] as const
  ).filter(({ entity }) => can(actor, 'read', entity));
  const [chosen, setChosen] = useState<string>();
  const shown = sections.find(({ name }) => name === chosen) ?? sections[0]!;

  return (
    <>
      <ChipBar
        label={t('projects.sections.label')}
        value={shown.name}
        onChange={setChosen}
        options={sections.map(({ name, items }) => ({
          value: name,
          label: t(`projects.sections.${name}`),
          count: items.length,
        }))}
      />
      {shown.list}
    </>
  );
}
