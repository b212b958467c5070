import { isActiveProject, type Project } from '@sunrafter/shared/entities/project';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { FormFieldProps } from '../../components/form/Field';
import { PickerField } from '../../components/form/PickerField';
import { useTable } from '../../hooks/useRecords';
import { useStatusNames } from '../../hooks/useStatusNames';
import { byName } from '../../store/orders';
import { projectKey } from '../../store/searchKeys';

const activeFirst = (project: Project): string => `${isActiveProject(project) ? 0 : 1}${byName(project)}`;

/** Picks a project. Finished ones come last, since money and leftovers still reach them. */
export function ProjectField(field: Omit<FormFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  const { stageName } = useStatusNames();
  const projects = useTable('project');
  return (
    <PickerField
      {...field}
      label={t('terms.entity.project')}
      clearable={field.optional}
      items={projects.sortedBy(activeFirst)}
      keyOf={projectKey}
      describe={({ name, stage, siteAddress }) => ({
        title: name,
        subtitle: [stageName(stage), siteAddress].filter(Boolean).join(' · '),
      })}
      empty={<EmptyState icon={HardHat} title={t('projects.empty.title')} />}
    />
  );
}
