import { customerTypes, knownBy, type Customer } from '@sunrafter/shared/entities/customer';
import { useFormikContext } from 'formik';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { useTable } from '../../hooks/useRecords';

const MOST_OFFERED = 3;

type Reach = 'phone' | 'email';

interface Offer {
  /** What the form does with a customer who turns out to be known already. */
  offer: 'open' | 'use';
  onAccept(known: Customer): void;
}

/** A phone or email field that warns when a newly typed value is already a customer's. It never blocks: a couple may share one. */
function ReachField({ name, offer, onAccept }: Offer & { name: Reach }): ReactElement {
  const { t } = useTranslation();
  const { values, initialValues, isSubmitting } = useFormikContext<Record<Reach, string | null>>();
  const customers = useTable('customer');
  const [typed, saved] = [values[name], initialValues[name]];
  const known = useMemo(() => {
    const found = typed === saved ? [] : knownBy(customers.all(), name, typed);
    const knownBefore = knownBy(found, name, saved);
    return found.filter((customer) => !knownBefore.includes(customer)).slice(0, MOST_OFFERED);
  }, [customers, name, typed, saved]);
  return (
    <>
      <TextField name={name} kind={name} label={t(`customers.${name}`)} />
      {known.length > 0 && !isSubmitting && (
        <Notice tone="warning" message={t(`customers.known.${name}`)}>
          {known.map((customer) => (
            <Button
              key={customer.id}
              variant="secondary"
              label={t(`customers.known.${offer}`, { name: customer.name })}
              onPress={() => onAccept(customer)}
            />
          ))}
        </Notice>
      )}
    </>
  );
}

/** Who a customer is and how to reach them, for the customer form and for a request from someone new. */
export function ContactFields(offer: Offer): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="name" kind="name" label={t('customers.name')} />
      <ChoiceField
        name="type"
        label={t('customers.type')}
        options={customerTypes.map((value) => ({ value, label: t(`terms.customerType.${value}`) }))}
      />
      <ReachField name="phone" {...offer} />
      <ReachField name="email" {...offer} />
    </>
  );
}
