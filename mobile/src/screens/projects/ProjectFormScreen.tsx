import { StackActions, useNavigation } from '@react-navigation/native';
import type { Customer } from '@sunrafter/shared/entities/customer';
import { projectSchema, type Project } from '@sunrafter/shared/entities/project';
import { sitePin } from '@sunrafter/shared/text/addresses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiChoiceField } from '../../components/form/ChoiceField';
import { DayField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useForm, valuesOf } from '../../components/form/useForm';
import { showToast } from '../../components/Toasts';
import { WithOpenedRecord } from '../../components/WithRecord';
import { useActiveMembers } from '../../hooks/useMembers';
import { useTable } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { CustomerField } from '../customers/CustomerField';
import { useTeam } from './useTeam';

const schema = projectSchema.pick([
  'customerId',
  'name',
  'siteAddress',
  'startDate',
  'targetDate',
  'teamIds',
  'systemKwp',
]);

const suggestionsFrom = (customer: Customer | undefined): Pick<Project, 'name' | 'siteAddress'> => ({
  name: customer?.name ?? '',
  siteAddress: customer?.address ?? '',
});

function ProjectForm({ project, customer }: { project?: Project; customer?: Customer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor();
  const customers = useTable('customer');
  const people = [...useActiveMembers(), ...useTeam(project).filter(({ active }) => !active)];
  const form = useForm({
    schema,
    initialValues: valuesOf(schema, project ?? { customerId: customer?.id, ...suggestionsFrom(customer) }),
    async onSubmit(values) {
      const fields = { ...values, ...sitePin(values.siteAddress, project, customers.get(values.customerId)) };
      const edit = project ? editor.update('project', project, fields) : editor.create('project', fields);
      await editor.save(edit);
      showToast(t('common.saved'));
      if (project) navigation.goBack();
      else navigation.dispatch(StackActions.replace('Project', { id: edit.recordId }));
    },
  });

  /** Fills in from the picked customer whatever the user has not typed themselves. */
  function suggest(picked: Customer): void {
    const earlier = suggestionsFrom(customers.get(form.values.customerId));
    const values = { ...form.values, customerId: picked.id };
    for (const field of ['name', 'siteAddress'] as const) {
      if (!values[field] || (!project && values[field] === earlier[field]))
        values[field] = suggestionsFrom(picked)[field];
    }
    void form.setValues(values);
  }

  return (
    <FormScreen form={form} title={t(project ? 'projects.edit' : 'projects.add')}>
      {!project?.requestId && <CustomerField name="customerId" label={t('terms.entity.customer')} onPick={suggest} />}
      <TextField name="name" label={t('projects.name')} />
      <TextField name="siteAddress" kind="name" label={t('projects.siteAddress')} />
      <DayField name="startDate" label={t('projects.startDate')} clearable />
      <DayField name="targetDate" label={t('projects.targetDate')} clearable />
      <MultiChoiceField
        name="teamIds"
        label={t('projects.team')}
        options={people.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <NumberField name="systemKwp" label={t('projects.size')} unit="kWp" />
    </FormScreen>
  );
}

export function ProjectFormScreen({ route: { params } }: ScreenProps<'ProjectForm'>): ReactElement {
  return params?.id ? (
    <WithOpenedRecord entity="project" id={params.id}>
      {(project) => <ProjectForm project={project} />}
    </WithOpenedRecord>
  ) : (
    <WithOpenedRecord entity="customer" id={params?.customerId}>
      {(customer) => <ProjectForm customer={customer} />}
    </WithOpenedRecord>
  );
}
