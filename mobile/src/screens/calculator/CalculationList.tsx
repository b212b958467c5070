import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Layout';
import { AddRow, ListRow } from '../../components/Rows';
import { ShortList } from '../../components/ShortList';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useJobRecords, type Job } from '../../hooks/useJob';
import { paybackText, systemText } from '../../i18n/solar';

/** The job's saved calculations, and the way to a new one. */
export function CalculationList({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const calculations = useJobRecords('calcResult', job);
  return (
    <ShortList
      items={calculations}
      renderItem={({ id, outputs }) => (
        <ListRow
          title={systemText(outputs, t, format)}
          subtitle={t('calculator.paybackOf', { payback: paybackText(outputs.paybackYears, t, format) })}
          trailing={
            <Row>
              <SyncMark id={id} />
              <Text variant="label" tabular>
                {format.wholeMoney(outputs.totalCost)}
              </Text>
            </Row>
          }
          onPress={() => navigation.navigate('Calculator', { id })}
        />
      )}
    >
      {!calculations.length && (
        <ListRow
          icon={Calculator}
          iconTone="muted"
          title={t('calculator.empty.title')}
          subtitle={t('calculator.empty.message')}
        />
      )}
      <AddRow label={t('calculator.add')} onPress={() => navigation.navigate('Calculator', job)} />
    </ShortList>
  );
}
