import { useIsFocused } from '@react-navigation/native';
import type { EntityName, RecordOf } from '@sunrafter/shared/entities';
import { shallowEqual } from 'react-redux';
import type { Records } from '../store/Records';
import type { Table } from '../store/Table';
import { useAppSelector } from './useStore';

export const useRecord = <E extends EntityName>(entity: E, id: string | null | undefined): RecordOf<E> | undefined =>
  useAppSelector(({ sync }) => sync.view.get(entity, id));

/** The records whose `field` holds this id, in no particular order. Cheap enough for each row of a list. */
export const useRelated = <E extends EntityName>(
  entity: E,
  field: keyof RecordOf<E> & string,
  id: string | null | undefined,
): readonly RecordOf<E>[] => useAppSelector(({ sync }) => (id ? sync.view.where(entity, field, id) : []), shallowEqual);

/** A covered screen keeps its old value and catches up when it shows again, so a save never pays for lists out of sight. */
function useWhileFocused<T>(select: (view: Records) => T): T {
  const isFocused = useIsFocused();
  return useAppSelector(
    ({ sync }) => select(sync.view),
    (a, b) => a === b || !isFocused,
  );
}

/** A whole table, for lists and totals. Its identity changes only when one of its records does. */
export const useTable = <E extends EntityName>(entity: E): Table<RecordOf<E>> =>
  useWhileFocused((view) => view.table(entity));

/** All records, for rules that take a `Reader`. Its identity changes with every edit. */
export const useRecords = (): Records => useWhileFocused((view) => view);
