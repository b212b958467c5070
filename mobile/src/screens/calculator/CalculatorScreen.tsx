import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { IconButton } from '../../components/Disc';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { NumberField } from '../../components/form/NumberField';
import { FormFailure } from '../../components/form/Submit';
import { JobPicker } from '../../components/JobPicker';
import { Row, Stack } from '../../components/Layout';
import { Section } from '../../components/Section';
import { WithOpenedRecord } from '../../components/WithRecord';
import { useDeleteAndLeave } from '../../hooks/useDeleteAndLeave';
import { useJob } from '../../hooks/useJob';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useIsDesktop } from '../../theme/useTheme';
import { jobOf } from '../quotes/newQuote';
import { FinerAssumptionFields, finerAssumptions, TariffField, YieldField } from './AssumptionFields';
import { resultOf } from './calculatorForm';
import { CostItems } from './CostItems';
import { PartField } from './PartField';
import { ResultStrip, ResultTiles, SavingsCard } from './Results';
import { useCalculator, type CalculatorStart } from './useCalculator';

function Calculator(start: CalculatorStart): ReactElement {
  const { calculation, design, job } = start;
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const { customer } = useJob(job ?? {});
  const { form, submit, jobQuestion } = useCalculator(start);
  const remove = useDeleteAndLeave(form);
  const panel = useRecord('stockItem', form.values.panelId);
  const result = resultOf(form.values);
  const Columns = isDesktop ? Row : Stack;

  return (
    <FormScreen
      form={form}
      wide={isDesktop}
      title={t('calculator.title')}
      subtitle={customer?.name}
      actions={
        calculation && (
          <IconButton
            icon={Trash}
            label={t('common.delete')}
            onPress={() => remove('calcResult', calculation.id, t('calculator.thisOne'))}
          />
        )
      }
      pinned={isDesktop ? <ResultTiles result={result} /> : <ResultStrip result={result} />}
      footer={
        <>
          <FormFailure />
          <ButtonRow>
            <Button variant="secondary" label={t('common.save')} onPress={() => submit('save')} />
            <Button label={t('calculator.makeQuote')} onPress={() => submit('quote')} />
          </ButtonRow>
        </>
      }
    >
      <Columns gap={isDesktop ? 'xxl' : 'lg'} align={isDesktop ? 'flex-start' : 'stretch'}>
        <Stack gap="lg" grow={isDesktop}>
          <NumberField name="monthlyKwh" label={t('calculator.inputs.monthlyKwh')} unit="kWh" />
          <TariffField />
          <YieldField />
          <PartField part="panel" />
          {!panel?.specs.wattPeak && <NumberField name="wattPeak" label={t('calculator.inputs.wattPeak')} unit="W" />}
          <NumberField
            name="panelCount"
            label={t('calculator.inputs.panelCount')}
            placeholder={t('calculator.enoughPanels')}
            hint={design && form.values.panelCount === design.panels.length ? t('calculator.fromDesign') : undefined}
            optional
          />
          <PartField part="inverter" />
        </Stack>
        <Stack gap="lg" grow={isDesktop}>
          {isDesktop && <SavingsCard result={result} />}
          <CostItems />
          <FormSection title={t('calculator.finer')} summary={t('calculator.finerSummary')} fields={finerAssumptions}>
            <FinerAssumptionFields />
          </FormSection>
        </Stack>
      </Columns>
      {!isDesktop && (
        <Section title={t('calculator.results.title')}>
          <ResultTiles result={result} />
          <SavingsCard result={result} />
        </Section>
      )}
      {jobQuestion && <JobPicker {...jobQuestion} />}
    </FormScreen>
  );
}

export function CalculatorScreen({ route: { params = {} } }: ScreenProps<'Calculator'>): ReactElement {
  return (
    <WithOpenedRecord entity="roofDesign" id={params.roofDesignId}>
      {(design) => (
        <WithOpenedRecord entity="calcResult" id={params.id}>
          {(calculation) => (
            <Calculator calculation={calculation} design={design} job={jobOf(calculation ?? design ?? params)} />
          )}
        </WithOpenedRecord>
      )}
    </WithOpenedRecord>
  );
}
