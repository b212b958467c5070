import { useNavigation } from '@react-navigation/native';
import { can } from '@sunrafter/shared/entities/access';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ChipBar } from '../../components/Chips';
import { AddRow, ListRow } from '../../components/Rows';
import { ShortList } from '../../components/ShortList';
import { useRelated, useTable } from '../../hooks/useRecords';
import { useActor } from '../../hooks/useStore';
import { newestFirst, sorted } from '../../store/orders';
import { FileGrid } from '../files/FileGrid';
import { ProjectCard } from '../projects/ProjectCard';
import { QuoteList } from '../quotes/QuoteList';
import { RequestCard } from '../requests/RequestCard';
import { useStatusFlow } from '../requests/useStatusFlow';
import { LogList } from './LogList';

const kinds = ['contactLog', 'request', 'quote', 'project', 'fileRecord'] as const;

/** All that belongs to a customer, one kind at a time. */
export function CustomerRecords({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  const { chooseStatus, dialog } = useStatusFlow();
  const [kind, setKind] = useState<(typeof kinds)[number]>('contactLog');
  const quoteTable = useTable('quote');
  const requests = useRelated('request', 'customerId', customerId);
  const projects = useRelated('project', 'customerId', customerId);
  const records = {
    contactLog: useRelated('contactLog', 'customerId', customerId),
    request: sorted(requests, newestFirst),
    quote: [
      ...new Set([
        ...requests.flatMap(({ id }) => quoteTable.where('requestId', id)),
        ...projects.flatMap(({ id }) => quoteTable.where('projectId', id)),
      ]),
    ],
    project: sorted(projects, newestFirst),
    fileRecord: useRelated('fileRecord', 'customerId', customerId),
  };

  return (
    <>
      <ChipBar
        label={t('customers.records.label')}
        value={kind}
        onChange={setKind}
        options={kinds
          .filter((value) => can(actor, 'read', value))
          .map((value) => ({ value, label: t(`customers.records.${value}`), count: records[value].length }))}
      />
      {kind === 'contactLog' && <LogList customerId={customerId} entries={records.contactLog} />}
      {kind === 'request' && (
        <ShortList
          asCards
          items={records.request}
          renderItem={(request) => <RequestCard request={request} onPressStatus={chooseStatus} />}
        >
          <CardList>
            {!requests.length && (
              <ListRow
                icon={Inbox}
                iconTone="muted"
                title={t('requests.empty.title')}
                subtitle={t('customers.records.noRequestsHint')}
              />
            )}
            <AddRow label={t('requests.add')} onPress={() => navigation.navigate('RequestForm', { customerId })} />
          </CardList>
        </ShortList>
      )}
      {kind === 'quote' && <QuoteList quotes={records.quote} />}
      {kind === 'project' && (
        <ShortList asCards items={records.project} renderItem={(project) => <ProjectCard project={project} />}>
          <CardList>
            {!projects.length && (
              <ListRow
                icon={HardHat}
                iconTone="muted"
                title={t('customers.records.noProjects')}
                subtitle={t('customers.records.noProjectsHint')}
              />
            )}
            <AddRow label={t('projects.add')} onPress={() => navigation.navigate('ProjectForm', { customerId })} />
          </CardList>
        </ShortList>
      )}
      {kind === 'fileRecord' && <FileGrid owner={{ customerId }} />}
      {dialog}
    </>
  );
}
