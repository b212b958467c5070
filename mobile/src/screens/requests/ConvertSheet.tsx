import { projectIdFor } from '@sunrafter/shared/entities/conversion';
import { flag, object } from '@sunrafter/shared/validation/fields';
import { FormikProvider } from 'formik';
import Check from 'lucide-react-native/icons/check';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardList } from '../../components/Card';
import { Submit } from '../../components/form/Submit';
import { SwitchField } from '../../components/form/SwitchField';
import { useForm } from '../../components/form/useForm';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useJob } from '../../hooks/useJob';
import { useRecords } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';
import { useStatusNames } from '../../hooks/useStatusNames';
import { standardTaskEdits } from '../tasks/standardTasks';

const schema = object({ withTasks: flag(true) });

const work = ['quote', 'calcResult', 'roofDesign', 'fileRecord'] as const;

export function ConvertSheet({ requestId, onClose }: { requestId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { statusName } = useStatusNames();
  const editor = useEditor();
  const records = useRecords();
  const { customer, site } = useJob({ requestId });
  const form = useForm({
    schema,
    initialValues: schema.getDefault(),
    async onSubmit({ withTasks }) {
      const projectId = projectIdFor(requestId);
      const tasks = withTasks ? standardTaskEdits(editor, t, projectId) : [];
      await editor.save(editor.create('project', { requestId }, projectId), ...tasks);
      showToast(t('requests.convert.done'));
      onClose();
    },
  });

  const carried = [
    customer && t('requests.convert.customer', { name: customer.name }),
    site?.siteAddress && t('requests.convert.site', { address: site.siteAddress }),
    ...work.map((entity) => {
      const count = records.where(entity, 'requestId', requestId).length;
      return count > 0 && t(`terms.counted.${entity}`, { count });
    }),
  ].flatMap((line) => line || []);

  return (
    <FormikProvider value={form}>
      <Sheet
        title={t('requests.convert.title')}
        onClose={onClose}
        footer={<Submit icon={HardHat} label={t('requests.convert.confirm')} />}
      >
        <Text tone="secondary">{t('requests.convert.explanation', { won: statusName('won') })}</Text>
        <Card>
          {carried.map((line) => (
            <Row key={line} gap="md" align="flex-start">
              <Icon icon={Check} tone="success" />
              <Text variant="small" grow>
                {line}
              </Text>
            </Row>
          ))}
        </Card>
        <CardList>
          <SwitchField name="withTasks" label={t('requests.convert.tasks')} hint={t('requests.convert.tasksHint')} />
        </CardList>
      </Sheet>
    </FormikProvider>
  );
}
