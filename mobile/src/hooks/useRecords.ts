import { useNavigation } from '@react-navigation/native';
import type { EntityName, RecordOf } from '@sunrafter/shared/entities';
import { useCallback, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import type { Records } from '../store/Records';
import type { Table } from '../store/Table';
import { useAppSelector, useAppStore } from './useStore';

export const useRecord = <E extends EntityName>(entity: E, id: string | null | undefined): RecordOf<E> | undefined =>
  useAppSelector(({ sync }) => sync.view.get(entity, id));

/** The records whose `field` holds this id, in no particular order. Cheap enough for each row of a list. */
export const useRelated = <E extends EntityName>(
  entity: E,
  field: keyof RecordOf<E> & string,
  id: string | null | undefined,
): readonly RecordOf<E>[] => useAppSelector(({ sync }) => (id ? sync.view.where(entity, field, id) : []), shallowEqual);

/**
 * Selects from the records, but ignores store updates while the screen is not focused. It subscribes to the `focus`
 * event because `useIsFocused` would re-render the screen on every navigation, even with unchanged records.
 */
function useWhileFocused<T>(select: (view: Records) => T): T {
  const store = useAppStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState().sync.view));
}

/** A whole table, for lists and totals. Its identity changes only when one of its records does. */
export const useTable = <E extends EntityName>(entity: E): Table<RecordOf<E>> =>
  useWhileFocused((view) => view.table(entity));

/** All records, for rules that take a `Reader`. Its identity changes with every edit. */
export const useRecords = (): Records => useWhileFocused((view) => view);
