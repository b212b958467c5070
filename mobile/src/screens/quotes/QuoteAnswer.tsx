import { useNavigation } from '@react-navigation/native';
import type { Quote } from '@sunrafter/shared/entities/quote';
import { isOpenRequest } from '@sunrafter/shared/entities/request';
import Check from 'lucide-react-native/icons/check';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import HardHat from 'lucide-react-native/icons/hard-hat';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { Notice } from '../../components/Notice';
import { useSave } from '../../hooks/useAttempt';
import { useRecord } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';
import { useConvertRequest } from '../requests/useConvertRequest';

/** A sent quote's next step: recording the customer's answer, and then what follows from it. */
export function QuoteAnswer({ quote, onRevise }: { quote: Quote; onRevise(): unknown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor();
  const save = useSave();
  const confirm = useConfirm();
  const { convert, dialog } = useConvertRequest();
  const request = useRecord('request', quote.requestId);
  const offerConversion = request && isOpenRequest(request) ? () => convert(request.id) : undefined;
  const { projectId } = quote;

  async function record(status: 'accepted' | 'rejected'): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`quotes.answer.${status}.title`),
      message: t(`quotes.answer.${status}.message`),
      confirmLabel: t(`quotes.answer.${status}.confirm`),
      isDestructive: status === 'rejected',
    });
    if (isConfirmed && (await save(editor.update('quote', quote, { status }))) && status === 'accepted')
      offerConversion?.();
  }

  function nextStep(): ReactElement {
    if (quote.status === 'sent') {
      return (
        <ButtonRow>
          <Button
            variant="secondary"
            icon={X}
            label={t('terms.quoteStatus.rejected')}
            onPress={() => void record('rejected')}
          />
          <Button icon={Check} label={t('terms.quoteStatus.accepted')} onPress={() => void record('accepted')} />
        </ButtonRow>
      );
    }
    if (quote.status === 'rejected')
      return <Button icon={FilePenLine} label={t('quotes.newOffer')} onPress={onRevise} />;
    if (projectId)
      return (
        <Button
          icon={HardHat}
          label={t('quotes.openProject')}
          onPress={() => navigation.navigate('Project', { id: projectId })}
        />
      );
    if (offerConversion) return <Button icon={HardHat} label={t('quotes.convert')} onPress={offerConversion} />;
    return <Notice message={t('problems.request_lost')} />;
  }

  return (
    <>
      {nextStep()}
      {dialog}
    </>
  );
}
