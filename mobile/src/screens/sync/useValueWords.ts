import { isDay } from '@sunrafter/shared/dates';
import { entities, type EntityName } from '@sunrafter/shared/entities';
import type { ProjectStage } from '@sunrafter/shared/entities/project';
import type { RequestStatus } from '@sunrafter/shared/entities/request';
import { nameOf, type Item, type ItemOps } from '@sunrafter/shared/sync/itemOps';
import type { Fields } from '@sunrafter/shared/sync/wire';
import { isInstant, isPlainObject } from '@sunrafter/shared/validation/fields';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useMeasures } from '../../hooks/useMeasures';
import { useStatusNames } from '../../hooks/useStatusNames';
import { useAppSelector } from '../../hooks/useStore';
import { fields, terms } from '../../i18n/texts';
import { subjectOf } from '../../sync/subject';

type FieldName = keyof typeof fields.en;

/** The record that some fields belong to. */
export interface Target {
  entity: EntityName;
  recordId: string;
}

export interface WordedField {
  field: string;
  label: string;
  text: string;
}

interface ValueWords {
  valueText(target: Target, field: string, value: unknown): string;
  /** The payload's fields that people know, in plain words. */
  wordFields(target: Target, payload: Fields): WordedField[];
}

const MONEY = ['amount', 'unitCost', 'unitPrice', 'tariff', 'exportPrice'];
const PERCENT = /Pct$|^(efficiency|degradation|annualTariffRise)$/;

const termGroups: Record<string, keyof typeof terms.en> = {
  'customer.type': 'customerType',
  'contactLog.kind': 'contactKind',
  'request.source': 'requestSource',
  'task.status': 'taskStatus',
  'quote.status': 'quoteStatus',
  'ledgerEntry.kind': 'ledgerKind',
  'stockItem.kind': 'itemKind',
  'stockMove.reason': 'moveReason',
};

/** Words any value that a change can carry, so that nobody is shown an id or JSON. */
export function useValueWords(): ValueWords {
  const { t } = useTranslation();
  const format = useFormat();
  const { mm } = useMeasures();
  const { statusName, stageName } = useStatusNames();
  const records = useAppSelector(({ sync }) => sync.view);

  function numberText(field: string, value: number): string {
    if (MONEY.includes(field)) return format.money(value);
    if (PERCENT.test(field)) return format.percent(value, 3);
    return field.endsWith('Mm') ? format.measure(value, mm) : format.number(value, 6);
  }

  function stringText({ entity }: Target, field: string, value: string): string {
    const group = termGroups[`${entity}.${field}`];
    if (group) return t(`terms.${group}.${value}` as 'terms.role.admin');
    if (field === 'status') return statusName(value as RequestStatus);
    if (field === 'stage') return stageName(value as ProjectStage);
    const target = entities[entity].references?.[field]?.to ?? (/^(panel|inverter)Id$/.test(field) && 'stockItem');
    if (target) return subjectOf(records, target, value) || t('sync.value.gone');
    return isInstant(value) ? format.moment(value) : isDay(value) ? format.day(value) : value;
  }

  function itemText({ recordId }: Target, field: string, item: Item): string {
    if (field === 'tags') return nameOf(item);
    if (field === 'teamIds') return records.get('member', nameOf(item))?.name ?? t('terms.entity.member');
    const { label, text, qty, unitPrice, amount } = item as {
      label?: string;
      text?: string;
      qty?: number;
      unitPrice?: number;
      amount?: number;
    };
    if (label) return `${label}: ${qty ? `${format.number(qty)} × ` : ''}${format.money(unitPrice ?? amount ?? 0)}`;
    return (
      text ??
      records.get('task', recordId)?.checklist.find(({ id }) => id === nameOf(item))?.text ??
      t('sync.value.item')
    );
  }

  function opsText(target: Target, field: string, { add = [], edit = [], remove = [] }: ItemOps): string[] {
    const item = (of: Item): { item: string } => ({ item: itemText(target, field, of) });
    return [
      ...add.map((added) => t('sync.value.added', item(added))),
      ...edit.map((edited) =>
        'done' in edited
          ? t(edited.done ? 'sync.value.ticked' : 'sync.value.unticked', item(edited))
          : item(edited).item,
      ),
      ...remove.map((removed) => t('sync.value.removed', item(removed))),
    ];
  }

  function linesOf(target: Target, field: string, value: unknown): string[] {
    if (typeof value === 'boolean') return [t(value ? 'sync.value.yes' : 'sync.value.no')];
    if (typeof value === 'number') return [numberText(field, value)];
    if (typeof value === 'string') return value ? [stringText(target, field, value)] : [];
    if (Array.isArray(value))
      return ['faces', 'panels'].includes(field)
        ? [format.number(value.length)]
        : value.map((item: Item) => itemText(target, field, item));
    if (!isPlainObject(value)) return [];
    if (entities[target.entity].itemLists?.includes(field)) return opsText(target, field, value);
    if (field.endsWith('Names')) return Object.values(value).filter((name) => typeof name === 'string');
    return wordFields(target, withoutBlanks(value)).map(({ label, text }) => `${label}: ${text}`);
  }

  const valueText: ValueWords['valueText'] = (...what) => linesOf(...what).join('\n') || t('sync.value.empty');

  function wordFields(target: Target, payload: Fields): WordedField[] {
    return Object.entries(payload)
      .filter(([field]) => field in fields.en)
      .map(([field, value]) => ({
        field,
        label: t(`fields.${field as FieldName}`),
        text: valueText(target, field, value),
      }));
  }

  return { valueText, wordFields };
}

export const withoutBlanks = (payload: Fields): Fields =>
  Object.fromEntries(Object.entries(payload).filter(([, value]) => value !== null && String(value) !== ''));
