import { useNavigation } from '@react-navigation/native';
import type { Request } from '@sunrafter/shared/entities/request';
import { agendaOf } from '@sunrafter/shared/agenda';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/Rows';
import { Section } from '../../components/Section';
import { ShortList } from '../../components/ShortList';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useRecord, useTable } from '../../hooks/useRecords';
import { useStatusNames } from '../../hooks/useStatusNames';
import { useActor } from '../../hooks/useStore';
import { space } from '../../theme/tokens';
import { TaskRow } from '../tasks/TaskRow';

function NextAction({
  request: { id, customerId, status, siteAddress, nextActionAt },
}: {
  request: Request;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { statusName } = useStatusNames();
  const customer = useRecord('customer', customerId);
  const isVisit = status === 'site_visit';
  return (
    <ListRow
      icon={isVisit ? MapPin : Phone}
      title={[isVisit ? statusName(status) : t('dashboard.followUp'), customer?.name].filter(Boolean).join(', ')}
      subtitle={siteAddress || customer?.phone}
      trailing={
        <Text variant="small" tone="secondary" tabular>
          {format.time(nextActionAt!)}
        </Text>
      }
      onPress={() => navigation.navigate('Request', { id })}
    />
  );
}

export function TodayCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { id } = useActor();
  const requests = useTable('request');
  const tasks = useTable('task');
  const agenda = useMemo(() => agendaOf(id, today, requests.all(), tasks.all()), [id, today, requests, tasks]);
  const date = (
    <Text variant="small" tone="muted" style={styles.date}>
      {format.longDay(today)}
    </Text>
  );
  return (
    <Section title={t('common.today')} trailing={date}>
      <ShortList
        first={5}
        items={agenda}
        renderItem={(item) => ('title' in item ? <TaskRow task={item} showsProject /> : <NextAction request={item} />)}
      >
        {!agenda.length && (
          <ListRow
            icon={CalendarCheck}
            iconTone="success"
            title={t('dashboard.free')}
            subtitle={t('dashboard.freeHint')}
          />
        )}
      </ShortList>
    </Section>
  );
}

const styles = StyleSheet.create({ date: { marginRight: space.lg } });
