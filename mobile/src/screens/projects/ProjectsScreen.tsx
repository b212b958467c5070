import { isActiveProject, projectStages, type Project } from '@sunrafter/shared/entities/project';
import { matcher } from '@sunrafter/shared/text/search';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipBar } from '../../components/Chips';
import { IconButton } from '../../components/Disc';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { useListParams } from '../../hooks/useListParams';
import { useTable } from '../../hooks/useRecords';
import { useStatusNames } from '../../hooks/useStatusNames';
import { useActor } from '../../hooks/useStore';
import type { TabProps } from '../../navigation/routes';
import { newestFirst } from '../../store/orders';
import { customerKey, projectKey } from '../../store/searchKeys';
import { ProjectCard } from './ProjectCard';

const filters = ['active', 'mine', ...projectStages, 'all'] as const;
type Filter = (typeof filters)[number];

function passes(project: Project, filter: Filter, myId: string): boolean {
  if (filter === 'active') return isActiveProject(project);
  if (filter === 'mine') return isActiveProject(project) && project.teamIds.includes(myId);
  return filter === 'all' || project.stage === filter;
}

export function ProjectsScreen({ navigation, route }: TabProps<'Projects'>): ReactElement {
  const { t } = useTranslation();
  const { stageName } = useStatusNames();
  const actor = useActor();
  const projects = useTable('project');
  const customers = useTable('customer');
  const [query, setQuery] = useState('');
  const setParams = useListParams<{ stage: Filter }>(() => setQuery(''));
  const filter = filters.find((known) => known === route.params?.stage) ?? 'active';

  const found = useMemo(() => {
    const matches = matcher(query);
    function isFound(project: Project): boolean {
      const customer = customers.get(project.customerId);
      return customer ? matches(projectKey(project), customerKey(customer)) : matches(projectKey(project));
    }
    return query ? projects.sortedBy(newestFirst).filter(isFound) : projects.sortedBy(newestFirst);
  }, [projects, customers, query]);
  const under = (wanted: Filter): Project[] => found.filter((project) => passes(project, wanted, actor.id));
  const add = (): void => navigation.navigate('ProjectForm');

  function nameOf(named: Filter): string {
    if (named === 'all') return t('common.all');
    return named === 'active' || named === 'mine' ? t(`projects.filter.${named}`) : stageName(named);
  }

  return (
    <Screen
      title={t('common.tabs.Projects')}
      actions={<IconButton primary icon={Plus} label={t('projects.add')} onPress={add} />}
      scrolls={false}
      pinned={
        projects.size > 0 && (
          <>
            <SearchBar value={query} onChange={setQuery} placeholder={t('projects.search')} />
            <ChipBar
              label={t('projects.stage')}
              value={filter}
              onChange={(stage) => setParams({ stage })}
              options={filters.map((value) => ({ value, label: nameOf(value), count: under(value).length }))}
            />
          </>
        )
      }
    >
      <RecordList
        items={under(filter)}
        filterKey={filter + query}
        renderItem={(project) => <ProjectCard project={project} />}
        empty={
          projects.size ? (
            found.length > 0 && (
              <EmptyState icon={HardHat} title={t('projects.empty.filter', { filter: nameOf(filter) })}>
                <Button
                  variant="secondary"
                  label={t('projects.empty.showAll')}
                  onPress={() => setParams({ stage: 'all' })}
                />
              </EmptyState>
            )
          ) : (
            <EmptyState icon={HardHat} title={t('projects.empty.title')} message={t('projects.empty.message')}>
              <Button label={t('projects.add')} onPress={add} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
