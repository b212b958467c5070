import type { QuotedSystem } from '@sunrafter/shared/entities/quoteSnapshot';
import { quoteProduction } from '@sunrafter/shared/finance/quoteForecast';
import { getIn, useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../components/form/FormSection';
import { NumberField } from '../../components/form/NumberField';
import { PickerField } from '../../components/form/PickerField';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useJob, useJobRecords, type Job } from '../../hooks/useJob';
import { kwhText, panelsText, systemText } from '../../i18n/solar';
import { FinerAssumptionFields, finerAssumptions, TariffField, YieldField } from '../calculator/AssumptionFields';
import type { Draft } from './quoteForm';

const PREFIX = 'assumptions.';

interface Props {
  job: Job;
  quoted: QuotedSystem;
  startsOpen: boolean;
}

/** Where the quote's size and forecast come from: a calculation and a design of its job, or a few inputs of its own. */
export function SystemSection({ job, quoted, startsOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, errors } = useFormikContext<Draft>();
  const { site } = useJob(job);
  const wholeJob = site && 'stage' in site ? { projectId: site.id } : job;
  const calculations = useJobRecords('calcResult', wholeJob);
  const designs = useJobRecords('roofDesign', wholeJob);
  const isTyped = !calculations.some(({ id }) => id === values.calcResultId);
  const needsPrices = isTyped && values.showFinancials;

  /** A faulty input stays in sight even when it is no longer needed, or nobody could mend it. */
  function shown(isNeeded: boolean, ...names: string[]): string[] {
    const fields = names.map((name) => PREFIX + name);
    return isNeeded || fields.some((field) => getIn(errors, field)) ? fields : [];
  }
  const size = shown(isTyped && !quoted.system?.panelCount, 'kwp');
  const siteYield = shown(isTyped, 'specificYield');
  const prices = shown(needsPrices, 'tariff', ...finerAssumptions);

  const production = quoteProduction(quoted);
  const [designed, offered] = [quoted.roof?.panels.length, quoted.system?.panelCount];
  return (
    <>
      <FormSection
        key={String(needsPrices)}
        startsOpen={startsOpen}
        title={t('quotes.system.title')}
        summary={
          production ? t('quotes.system.produces', { kwh: kwhText(production, format) }) : t('quotes.system.unknown')
        }
        fields={[...size, ...siteYield, ...prices]}
      >
        {calculations.length > 0 && (
          <PickerField
            name="calcResultId"
            label={t('terms.entity.calcResult')}
            items={calculations}
            describe={({ outputs, createdAt }) => ({
              title: systemText(outputs, t, format),
              subtitle: format.moment(createdAt),
            })}
            clearable
          />
        )}
        {designs.length > 0 && (
          <PickerField
            name="roofDesignId"
            label={t('terms.entity.roofDesign')}
            items={designs}
            describe={({ panels, createdAt }) => ({
              title: panelsText(panels.length, t, format),
              subtitle: format.moment(createdAt),
            })}
            clearable
          />
        )}
        {size.map((name) => (
          <NumberField key={name} name={name} label={t('calculator.results.kwp')} unit="kWp" />
        ))}
        {siteYield.length > 0 && <YieldField prefix={PREFIX} />}
        {prices.length > 0 && (
          <>
            <TariffField prefix={PREFIX} />
            <FinerAssumptionFields prefix={PREFIX} />
          </>
        )}
      </FormSection>
      {values.showSpecs && designed && offered && designed !== offered ? (
        <Notice
          tone="warning"
          message={t('quotes.system.mismatch', {
            designed: panelsText(designed, t, format),
            offered: format.number(offered),
          })}
        />
      ) : null}
    </>
  );
}
