import { forecastGaps } from '@sunrafter/shared/finance/quoteForecast';
import Eye from 'lucide-react-native/icons/eye';
import Save from 'lucide-react-native/icons/save';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button, ButtonRow } from '../../components/Button';
import { CardList } from '../../components/Card';
import { IconButton } from '../../components/Disc';
import { DayField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { NumberField } from '../../components/form/NumberField';
import { FormFailure } from '../../components/form/Submit';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useDeleteAndLeave } from '../../hooks/useDeleteAndLeave';
import { useFormat } from '../../hooks/useFormat';
import { useJob, type Job } from '../../hooks/useJob';
import { useRecords } from '../../hooks/useRecords';
import { QuoteLines } from './QuoteLines';
import { pricesOf, systemOf } from './quoteForm';
import { quoteSubtitle } from './quoteSubtitle';
import { SystemSection } from './SystemSection';
import { TotalsCard } from './TotalsCard';
import type { QuoteEditing } from './useQuoteEditor';

export function QuoteEditor({ form, quote, isOvertaken, submit, job }: QuoteEditing & { job: Job }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { customer } = useJob(job);
  const remove = useDeleteAndLeave(form);
  const { values, dirty } = form;
  const quoted = systemOf(values, useRecords());
  const lacksInputs = values.showFinancials && Boolean(forecastGaps(quoted));
  const hasSpecs = Boolean(quoted.system ?? quoted.roof ?? quoted.components.length);

  return (
    <FormScreen
      form={form}
      title={quote?.number ?? t('quotes.add')}
      subtitle={quoteSubtitle(customer?.name, quoted.system, format)}
      actions={
        dirty || isOvertaken ? (
          <IconButton primary icon={Save} label={t('quotes.saveDraft')} onPress={() => submit('save')} />
        ) : (
          <Badge label={t('terms.quoteStatus.draft')} />
        )
      }
      footer={
        <>
          <FormFailure />
          <ButtonRow>
            <Button variant="secondary" icon={Eye} label={t('quotes.preview')} onPress={() => submit('preview')} />
            <Button icon={Share2} label={t('quotes.send.action')} onPress={() => submit('send')} />
          </ButtonRow>
        </>
      }
    >
      {isOvertaken && <Notice tone="warning" message={t('quotes.overtaken')} />}
      <QuoteLines />
      <Row gap="md" align="flex-start">
        <NumberField name="discountPct" label={t('quotes.discount')} unit="%" placeholder="0" grow />
        <NumberField name="vatPct" label={t('quotes.vat')} unit="%" placeholder="0" grow />
      </Row>
      <CardList>
        <SwitchField
          name="showFinancials"
          label={t('quotes.showFinancials')}
          hint={lacksInputs ? t('quotes.noForecast') : undefined}
        />
        <SwitchField
          name="showSpecs"
          label={t('quotes.showSpecs')}
          hint={values.showSpecs && !hasSpecs ? t('quotes.noSpecs') : undefined}
        />
      </CardList>
      <TotalsCard prices={pricesOf(values)} format={format} forecastFor={values.showFinancials ? quoted : null} />
      <SystemSection job={job} quoted={quoted} startsOpen={lacksInputs} />
      <FormSection
        title={t('quotes.validityAndTerms')}
        summary={
          values.validUntil ? `${t('quotes.validUntil')} ${format.day(values.validUntil)}` : t('quotes.noEndDate')
        }
        fields={['validUntil', 'terms']}
      >
        <DayField name="validUntil" label={t('quotes.validUntil')} clearable />
        <TextField name="terms" kind="notes" label={t('pdf.terms')} />
      </FormSection>
      {quote && !isOvertaken && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('quotes.deleteDraft')}
          onPress={() => remove('quote', quote.id, quote.number)}
        />
      )}
    </FormScreen>
  );
}
