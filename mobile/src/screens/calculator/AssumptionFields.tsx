import { assumptionsSchema } from '@sunrafter/shared/entities/calcResult';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/form/NumberField';
import { Row } from '../../components/Layout';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  /** Where the form keeps the assumptions, if not at its top. */
  prefix?: string;
}

export const finerAssumptions = ['annualTariffRise', 'degradation', 'selfUsePct', 'exportPrice'] as const;

const defaults = assumptionsSchema.getDefault();

const usePriceUnit = (): string => `${useFormat().currencySymbol}/kWh`;

export function YieldField({ prefix = '' }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <NumberField
      name={`${prefix}specificYield`}
      label={t('calculator.inputs.specificYield')}
      hint={t('calculator.yieldHint')}
      unit="kWh/kWp"
    />
  );
}

export function TariffField({ prefix = '' }: Props): ReactElement {
  const { t } = useTranslation();
  return <NumberField name={`${prefix}tariff`} label={t('calculator.inputs.tariff')} unit={usePriceUnit()} />;
}

/** The assumptions that have a default, which shows through when one is left blank. */
export function FinerAssumptionFields({ prefix = '' }: Props): ReactElement {
  const { t } = useTranslation();
  const priceUnit = usePriceUnit();
  const fields = finerAssumptions.map((name, index) => (
    <NumberField
      key={name}
      name={prefix + name}
      label={t(`calculator.inputs.${name}`)}
      hint={t(`calculator.hints.${name}`)}
      unit={name === 'exportPrice' ? priceUnit : '%'}
      placeholder={String(defaults[name])}
      grow={index < 2}
    />
  ));
  return (
    <>
      <Row align="flex-start" gap="md">
        {fields.slice(0, 2)}
      </Row>
      {fields.slice(2)}
    </>
  );
}
