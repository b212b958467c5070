import { useNavigation } from '@react-navigation/native';
import { itemKinds, type StockItem } from '@sunrafter/shared/entities/stockItem';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useForm, valuesOf } from '../../components/form/useForm';
import { Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toasts';
import { WithOpenedRecord } from '../../components/WithRecord';
import { useFormat } from '../../hooks/useFormat';
import { useEditor } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { itemFormSchema, type ItemKind } from './itemForm';
import { RetireItem } from './RetireItem';
import { SpecFields } from './SpecFields';

const blankFigures = { unitCost: null, unitPrice: null, minQty: null };

function ItemForm({ item, kind }: { item?: StockItem; kind: ItemKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor();
  const { currencySymbol } = useFormat();
  const form = useForm({
    schema: itemFormSchema,
    initialValues: { ...valuesOf(itemFormSchema, item ?? { kind, stocked: true }), ...(!item && blankFigures) },
    async onSubmit({ openingQty: delta, ...values }) {
      const edit = item ? editor.update('stockItem', item, values) : editor.create('stockItem', values);
      const opening = { itemId: edit.recordId, reason: 'correction', note: t('admin.item.opening') } as const;
      await editor.save(edit, ...(delta ? [editor.create('stockMove', { ...opening, delta })] : []));
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const unit = form.values.unit?.trim();

  return (
    <FormScreen form={form} title={t(item ? 'admin.item.edit' : 'admin.item.add')}>
      <ChoiceField
        name="kind"
        label={t('admin.item.kind')}
        options={itemKinds.map((value) => ({ value, label: t(`terms.itemKind.${value}`) }))}
      />
      <TextField name="name" label={t('admin.name')} />
      <Row align="flex-start" gap="md">
        <TextField grow name="sku" kind="code" label={t('admin.item.sku')} />
        <TextField grow name="unit" label={t('admin.item.unit')} placeholder={t('admin.item.unitExamples')} />
      </Row>
      <Row align="flex-start" gap="md">
        <NumberField
          grow
          name="unitCost"
          label={t('admin.item.cost')}
          hint={t('admin.item.costHint')}
          unit={currencySymbol}
        />
        <NumberField
          grow
          name="unitPrice"
          label={t('admin.item.price')}
          hint={t('admin.item.priceHint')}
          unit={currencySymbol}
        />
      </Row>
      <SpecFields kind={form.values.kind!} />
      <Section title={t('admin.item.stock')}>
        <CardList>
          <SwitchField name="stocked" label={t('admin.item.stocked')} hint={t('admin.item.stockedHint')} />
        </CardList>
        {form.values.stocked && (
          <Row align="flex-start" gap="md">
            {!item && <NumberField grow name="openingQty" label={t('admin.item.opening')} unit={unit} />}
            <NumberField
              grow
              name="minQty"
              label={t('admin.item.minimum')}
              hint={t('admin.item.minimumHint')}
              unit={unit}
            />
          </Row>
        )}
      </Section>
      {item && <RetireItem id={item.id} />}
    </FormScreen>
  );
}

export function CatalogueItemFormScreen({ route: { params } }: ScreenProps<'CatalogueItemForm'>): ReactElement {
  return (
    <WithOpenedRecord entity="stockItem" id={params?.id}>
      {(item) => <ItemForm item={item} kind={itemKinds.find((kind) => kind === params?.kind) ?? 'panel'} />}
    </WithOpenedRecord>
  );
}
