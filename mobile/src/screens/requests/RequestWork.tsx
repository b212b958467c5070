import { can } from '@sunrafter/shared/entities/access';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar } from '../../components/Chips';
import { useJobRecords } from '../../hooks/useJob';
import { useRelated } from '../../hooks/useRecords';
import { useActor } from '../../hooks/useStore';
import { CalculationList } from '../calculator/CalculationList';
import { LogList } from '../customers/LogList';
import { FileGrid } from '../files/FileGrid';
import { QuoteList } from '../quotes/QuoteList';
import { DesignList } from '../roof/DesignList';

const allKinds = ['quote', 'calcResult', 'roofDesign', 'fileRecord', 'contactLog'] as const;

/** What has been worked out for a request and said to its customer, one kind at a time. */
export function RequestWork({ requestId, customerId }: { requestId: string; customerId: string }): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const [chosen, setChosen] = useState<(typeof allKinds)[number]>();
  const kinds = allKinds.filter((kind) => can(actor, 'read', kind));
  const kind = kinds.find((readable) => readable === chosen) ?? kinds[0]!;
  const job = { requestId };
  const records = {
    quote: useJobRecords('quote', job),
    calcResult: useJobRecords('calcResult', job),
    roofDesign: useJobRecords('roofDesign', job),
    fileRecord: useJobRecords('fileRecord', job),
    contactLog: useRelated('contactLog', 'customerId', customerId),
  };
  return (
    <>
      <ChipBar
        label={t('requests.work.label')}
        value={kind}
        onChange={setChosen}
        options={kinds.map((value) => ({ value, label: t(`requests.work.${value}`), count: records[value].length }))}
      />
      {kind === 'quote' && <QuoteList quotes={records.quote} job={job} />}
      {kind === 'calcResult' && <CalculationList job={job} />}
      {kind === 'roofDesign' && <DesignList job={job} />}
      {kind === 'fileRecord' && <FileGrid owner={job} />}
      {kind === 'contactLog' && <LogList customerId={customerId} entries={records.contactLog} />}
    </>
  );
}
