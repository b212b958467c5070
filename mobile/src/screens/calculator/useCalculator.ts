import { useNavigation } from '@react-navigation/native';
import { dayOf } from '@sunrafter/shared/dates';
import { calcInputsSchema, calculate, type CalcResult } from '@sunrafter/shared/entities/calcResult';
import { quoteDefaults } from '@sunrafter/shared/entities/quote';
import type { RoofDesign } from '@sunrafter/shared/entities/roofDesign';
import { quoteLinesOf } from '@sunrafter/shared/finance/costItems';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm, valuesOf, type Form } from '../../components/form/useForm';
import { showToast } from '../../components/Toasts';
import type { Job } from '../../hooks/useJob';
import { useEditor } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { designIdFor } from '../quotes/newQuote';
import { blankCost, calculatorSchema, withPart, type CalculatorValues } from './calculatorForm';

export interface CalculatorStart {
  calculation?: CalcResult;
  /** Gives a new calculation its panel and their number. */
  design?: RoofDesign;
  job?: Job;
}

type Goal = 'save' | 'quote';

interface Calculator {
  form: Form<CalculatorValues>;
  submit(goal: Goal): Promise<void>;
  /** Props for a `JobPicker`, while valid inputs wait to learn which job they are for. */
  jobQuestion?: { onPick(job: Job): unknown; onClose(): void };
}

export function useCalculator({ calculation, design, job }: CalculatorStart): Calculator {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Calculator'>['navigation']>();
  const store = useAppStore();
  const editor = useEditor();
  const [isAskingForJob, setAskingForJob] = useState(false);
  const order = useRef<{ goal: Goal; job?: Job }>({ goal: 'save' });

  const [initialValues] = useState((): CalculatorValues => {
    if (calculation) return calculation.inputs;
    const blank = { ...valuesOf(calcInputsSchema), costItems: [{ ...blankCost, label: t('calculator.costs.first') }] };
    if (!design) return blank;
    const panel = store.getState().sync.view.get('stockItem', design.panelItemId);
    const laidOut = { wattPeak: design.panelSpecs?.wattPeak ?? null, panelCount: design.panels.length || null };
    return withPart({ ...blank, ...laidOut }, 'panel', panel ?? null);
  });

  const form = useForm({
    schema: calculatorSchema,
    initialValues,
    async onSubmit(inputs) {
      const { goal, job: target } = order.current;
      if (!target) return setAskingForJob(true);
      const fields = { ...target, inputs };
      const saving = calculation
        ? editor.update('calcResult', calculation, fields)
        : editor.create('calcResult', fields);
      if (goal === 'save') {
        await editor.save(saving);
        showToast(t('common.saved'));
        return navigation.goBack();
      }
      const { view, actor } = store.getState().sync;
      const outputs = calculate(inputs);
      const quote = editor.create('quote', {
        ...quoteDefaults(view.get('company', actor.companyId), dayOf(Date.now())),
        ...target,
        roofDesignId: designIdFor(target, view, outputs.panelCount, design?.id),
        number: await editor.nextQuoteNumber(),
        calcResultId: saving.recordId,
        lines: quoteLinesOf({ inputs, outputs }, view),
        showFinancials: true,
      });
      await editor.save(saving, quote);
      navigation.replace('Quote', { id: quote.recordId });
    },
  });

  function submit(goal: Goal, target = job): Promise<void> {
    order.current = { goal, job: target };
    return form.submitForm();
  }
  const jobQuestion = {
    onPick: (picked: Job) => submit(order.current.goal, picked),
    onClose: () => setAskingForJob(false),
  };
  return { form, submit, jobQuestion: isAskingForJob ? jobQuestion : undefined };
}
