import { useNavigation } from '@react-navigation/native';
import { can } from '@sunrafter/shared/entities/access';
import type { Project } from '@sunrafter/shared/entities/project';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ContactActions } from '../../components/ContactActions';
import { IconButton } from '../../components/Disc';
import { Screen } from '../../components/Screen';
import { WithRecord } from '../../components/WithRecord';
import { useDelete } from '../../hooks/useDelete';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { useActor } from '../../hooks/useStore';
import { kwpText } from '../../i18n/solar';
import type { ScreenProps } from '../../navigation/routes';
import { LogAction } from '../customers/LogList';
import { ProjectFacts } from './ProjectFacts';
import { ProjectSections } from './ProjectSections';
import { StageCard } from './StageCard';

function JobSheet({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const customer = useRecord('customer', project.customerId);
  const actor = useActor();
  const remove = useDelete();
  const { id, name, systemKwp } = project;

  async function deleteProject(): Promise<void> {
    if (await remove('project', id, name)) navigation.goBack();
  }

  return (
    <Screen
      title={name}
      subtitle={[t('terms.entity.project'), systemKwp && kwpText(systemKwp, format)].filter(Boolean).join(' · ')}
      actions={
        <IconButton
          icon={Pencil}
          label={t('projects.edit')}
          onPress={() => navigation.navigate('ProjectForm', { id })}
        />
      }
    >
      <ContactActions customer={customer} site={project}>
        <LogAction customerId={project.customerId} />
      </ContactActions>
      <StageCard project={project} />
      <ProjectFacts project={project} customer={customer} />
      <ProjectSections project={project} />
      {can(actor, 'delete', 'project') && (
        <Button variant="danger" icon={Trash} label={t('projects.delete')} onPress={deleteProject} />
      )}
    </Screen>
  );
}

export function ProjectScreen({ route }: ScreenProps<'Project'>): ReactElement {
  return (
    <WithRecord entity="project" id={route.params.id}>
      {(project) => <JobSheet project={project} />}
    </WithRecord>
  );
}
