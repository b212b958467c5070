import { useNavigation } from '@react-navigation/native';
import type { Quote } from '@sunrafter/shared/entities/quote';
import { quotedSystem } from '@sunrafter/shared/entities/quoteSnapshot';
import { forecastGaps } from '@sunrafter/shared/finance/quoteForecast';
import { Refusal } from '@sunrafter/shared/problems';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm, type Form } from '../../components/form/useForm';
import { showToast } from '../../components/Toasts';
import type { Job } from '../../hooks/useJob';
import { useRecord } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';
import { useAppStore, useCompany } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import type { Records } from '../../store/Records';
import { newQuoteFields } from './newQuote';
import { draftOf, draftSchema, type Draft } from './quoteForm';
import { useQuotePdf } from './useQuotePdf';

type Goal = 'save' | 'preview' | 'send';

export interface QuoteEditing {
  form: Form<Draft>;
  /** The stored quote as it is now. */
  quote?: Quote;
  /** Someone else has sent or deleted it since it was opened, so saving makes a new draft. */
  isOvertaken: boolean;
  /** Every goal saves the draft first. */
  submit(goal: Goal): Promise<void>;
}

function requirePrintable(draft: Draft, records: Records): void {
  if (!draft.lines.length) throw new Refusal('quote_empty');
  const gaps = forecastGaps(quotedSystem(draft, records));
  if (draft.showFinancials && gaps) throw new Refusal('invalid', gaps);
}

export function useQuoteEditor(opened: Quote | undefined, job: Job): QuoteEditing {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Quote'>['navigation']>();
  const store = useAppStore();
  const editor = useEditor();
  const company = useCompany();
  const { send } = useQuotePdf();
  const records = (): Records => store.getState().sync.view;

  const [initialValues] = useState(() => draftOf(opened ?? newQuoteFields(job, records(), company)));
  const [base, setBase] = useState(opened);
  const quote = useRecord('quote', base?.id);
  const asked = useRef<Goal>('save');

  async function save(draft: Draft): Promise<Quote> {
    const edit =
      base && quote?.status === 'draft'
        ? editor.update('quote', { ...base, ...draftOf(base) }, draft)
        : editor.create('quote', { ...job, ...draft, number: await editor.nextQuoteNumber() });
    await editor.save(edit);
    return records().get('quote', edit.recordId)!;
  }

  const form: Form<Draft> = useForm({
    schema: draftSchema,
    initialValues,
    async onSubmit(draft) {
      const goal = asked.current;
      if (goal !== 'save') requirePrintable(draft, records());
      const saved = await save(draft);
      setBase(saved);
      form.resetForm({ values: draftOf(saved) });
      if (goal === 'send') await send(saved);
      navigation.replaceParams({ id: saved.id });
      if (goal === 'preview') navigation.navigate('QuotePreview', { id: saved.id });
      if (goal === 'save') showToast(t('common.saved'));
    },
  });

  function submit(goal: Goal): Promise<void> {
    asked.current = goal;
    return form.submitForm();
  }
  return { form, quote, isOvertaken: Boolean(base) && quote?.status !== 'draft', submit };
}
