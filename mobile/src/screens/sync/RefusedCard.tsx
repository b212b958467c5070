import { useNavigation } from '@react-navigation/native';
import { can } from '@sunrafter/shared/entities/access';
import type { FileRecord } from '@sunrafter/shared/entities/fileRecord';
import { Refusal } from '@sunrafter/shared/problems';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { ShortList } from '../../components/ShortList';
import { Text } from '../../components/Text';
import { useAttempt } from '../../hooks/useAttempt';
import { useErrorText, useIssueText } from '../../hooks/useErrorText';
import { useRecord } from '../../hooks/useRecords';
import { useEngine, useServices } from '../../hooks/useServices';
import { useActor } from '../../hooks/useStore';
import { isUpload } from '../../sync/pendingChange';
import type { RefusedGroup } from '../../sync/refusedGroups';
import { AttentionCard } from './AttentionCard';
import { ChangeDetails } from './ChangeDetails';
import { FixSheet } from './FixSheet';
import { TypedValues } from './TypedValues';
import { useChangeWords } from './useChangeWords';
import { useShareChanges } from './useShareChanges';

const detailScreens = {
  customer: 'Customer',
  request: 'Request',
  project: 'Project',
  quote: 'Quote',
  stockItem: 'StockItem',
  task: 'TaskForm',
  roofDesign: 'RoofDesigner',
} as const;

export function RefusedCard({ group }: { group: RefusedGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  const { editor, files } = useEngine();
  const { shareFile } = useServices();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const errorText = useErrorText();
  const issueText = useIssueText();
  const share = useShareChanges();
  const { headline, details, inSentence } = useChangeWords();
  const [isFixing, setFixing] = useState(false);

  const { cause, dependents } = group;
  const { entity, recordId, op, payload } = cause;
  const changes = [cause, ...dependents];
  const record = useRecord(entity, recordId);
  const refusal = Refusal.from(cause.error!);
  const reason = [errorText(refusal), ...new Set(Object.values(refusal.issues ?? {}).map(issueText))].join(' ');
  const screen = record && detailScreens[entity as keyof typeof detailScreens];
  const isFrozenQuote = record && refusal.code === 'quote_frozen';
  const canFix = op !== 'delete' && !isFrozenQuote && can(actor, op, entity) && (op === 'create' || record);

  async function discard(): Promise<void> {
    const question = {
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
    };
    if (op === 'delete' || (await confirm(question))) await editor.discard(changes);
  }

  async function saveAsDraft(): Promise<void> {
    const draft = editor.create('quote', {
      ...record,
      ...payload,
      number: await editor.nextQuoteNumber(),
      status: 'draft',
      snapshot: null,
      pdfFileId: null,
    });
    await editor.save(draft);
    await editor.discard(changes);
    navigation.navigate('Quote', { id: draft.recordId });
  }

  async function saveFile(): Promise<void> {
    const file = { ...(payload as FileRecord), id: recordId };
    await shareFile({ ...file, uri: await files.open(file) });
  }

  return (
    <AttentionCard
      kind="refused"
      title={op === 'delete' ? t('sync.change.deleting', { subject: cause.subject }) : headline(cause)}
      reason={reason}
    >
      <TypedValues values={details(cause)} />
      {dependents.length > 0 && (
        <>
          <Text variant="small" tone="warning">
            {t('sync.alsoHeld', { count: dependents.length })}
          </Text>
          <ShortList asCards items={dependents} renderItem={(change) => <ChangeDetails change={change} />} />
        </>
      )}
      <ButtonRow>
        {canFix && <Button variant="secondary" label={t('sync.fix')} onPress={() => setFixing(true)} />}
        {isFrozenQuote && <Button variant="secondary" label={t('sync.asDraft')} onPress={() => attempt(saveAsDraft)} />}
        {isUpload(cause) && <Button variant="secondary" label={t('sync.saveFile')} onPress={() => attempt(saveFile)} />}
        {screen && op === 'delete' && (
          <Button
            variant="secondary"
            label={t('sync.open', { what: inSentence(t(`terms.entity.${entity}`)) })}
            onPress={() => navigation.navigate(screen, { id: recordId })}
          />
        )}
        {!canFix && op !== 'delete' && (
          <Button variant="secondary" label={t('sync.share')} onPress={() => share(changes)} />
        )}
        <Button variant="secondary" label={t('sync.discard')} onPress={() => attempt(discard)} />
      </ButtonRow>
      {isFixing && <FixSheet group={group} reason={reason} onClose={() => setFixing(false)} />}
    </AttentionCard>
  );
}
