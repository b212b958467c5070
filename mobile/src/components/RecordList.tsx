import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEngine } from '../hooks/useServices';
import { useIsFirstSync } from '../hooks/useStore';
import { space, type Space } from '../theme/tokens';
import { Column } from './Column';
import { EmptyState, Loading } from './EmptyState';

/** The list lays out every item that it is given, so it is given more only as the user nears its end. */
const FIRST_ITEMS = 100;

interface Props<T> {
  items: readonly T[];
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem(item: T): ReactElement;
  /** Shown when there are no items. Without it, the list says that nothing matches. */
  empty?: ReactElement | false;
  /** Stands for the search and filters. When it changes, the list returns to its top. */
  filterKey?: string;
  gap?: Space;
  /** Scrolls away with the list. */
  header?: ReactElement | false;
}

/** A virtualised list of any length, with pull to refresh. It belongs in a `<Screen scrolls={false}>`. */
export function RecordList<T extends { id: string }>({
  items,
  renderItem,
  empty,
  filterKey,
  header,
  gap = 'md',
}: Props<T>): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const isFirstSync = useIsFirstSync();
  const list = useRef<FlashListRef<T>>(null);
  const [isRefreshing, setRefreshing] = useState(false);
  const [limit, setLimit] = useState(FIRST_ITEMS);
  const data = useMemo(() => items.slice(0, limit), [items, limit]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  function refresh(): void {
    setRefreshing(true);
    void engine.syncNow().then(() => setRefreshing(false));
  }

  const placeholder = isFirstSync ? (
    <Loading />
  ) : (
    empty || <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('common.noMatchesHint')} />
  );
  return (
    <FlashList
      ref={list}
      data={data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Column style={{ paddingBottom: space[gap] }}>{renderItem(item)}</Column>}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={<Column>{placeholder}</Column>}
      onEndReached={() => limit < items.length && setLimit(limit * 2)}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: space.sm }, header: { paddingBottom: space.md } });
