import { useNavigation } from '@react-navigation/native';
import { companySchema, type Company } from '@sunrafter/shared/entities/company';
import { projectStages } from '@sunrafter/shared/entities/project';
import { requestStatuses } from '@sunrafter/shared/entities/request';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useForm, valuesOf } from '../../components/form/useForm';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toasts';
import { WithOpenedRecord } from '../../components/WithRecord';
import { useEditor } from '../../hooks/useServices';
import { useActor } from '../../hooks/useStore';
import { radius, space, statusColors } from '../../theme/tokens';

const schema = companySchema.pick(['stageNames', 'statusNames']);

function NameField({ name, standard, color }: { name: string; standard: string; color: string }): ReactElement {
  return (
    <Row gap="md" align="stretch">
      <View style={[styles.stripe, { backgroundColor: color }]} />
      <TextField grow name={name} label={standard} placeholder={standard} />
    </Row>
  );
}

function StatusNamesForm({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor();
  const form = useForm({
    schema,
    initialValues: valuesOf(schema, company),
    async onSubmit(values) {
      await editor.save(editor.update('company', company, values));
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('admin.names.title')}>
      <Notice message={t('admin.names.hint')} />
      <Section title={t('admin.names.statuses')}>
        {requestStatuses.map((status) => (
          <NameField
            key={status}
            name={`statusNames.${status}`}
            standard={t(`terms.requestStatus.${status}`)}
            color={statusColors[status]}
          />
        ))}
      </Section>
      <Section title={t('admin.names.stages')}>
        {projectStages.map((stage) => (
          <NameField
            key={stage}
            name={`stageNames.${stage}`}
            standard={t(`terms.projectStage.${stage}`)}
            color={statusColors[stage]}
          />
        ))}
      </Section>
    </FormScreen>
  );
}

export function StatusNamesScreen(): ReactElement {
  return (
    <WithOpenedRecord entity="company" id={useActor().companyId}>
      {(company) => <StatusNamesForm company={company!} />}
    </WithOpenedRecord>
  );
}

const styles = StyleSheet.create({ stripe: { width: space.xs, borderRadius: radius.pill } });
