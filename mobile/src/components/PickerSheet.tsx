import { matcher, searchKey, type SearchKey } from '@sunrafter/shared/text/search';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { CardList, Divider } from './Card';
import { Column } from './Column';
import { Icon } from './Icon';
import { RecordList } from './RecordList';
import { ListRow } from './Rows';
import { SearchBar } from './SearchBar';
import { Sheet } from './Sheet';

const FEW = 7;

export interface Choices<T> {
  items: readonly T[];
  describe(item: T): { title: string; subtitle?: string | null; leading?: ReactNode; trailing?: ReactNode };
  /** Give a memoized one for a long list. Without it, the title and subtitle are searched. */
  keyOf?(item: T): SearchKey;
  /** Shown when there is nothing to pick from. */
  empty?: ReactElement;
}

interface Props<T> extends Choices<T> {
  title: string;
  selectedId?: string | null;
  footer?: ReactNode;
  /** The sheet closes first. */
  onPick(item: T): unknown;
  onClose(): void;
}

/** Picks one of any number of things. More than a few come with a search field. */
export function PickerSheet<T extends { id: string }>({
  items,
  describe,
  keyOf,
  empty,
  selectedId,
  onPick,
  ...sheet
}: Props<T>): ReactElement {
  const [query, setQuery] = useState('');

  function pick(item: T): void {
    sheet.onClose();
    onPick(item);
  }
  const row = (item: T): ReactElement => (
    <ListRow
      key={item.id}
      trailing={item.id === selectedId && <Icon icon={Check} />}
      {...describe(item)}
      onPress={() => pick(item)}
    />
  );
  if (items.length <= FEW)
    return <Sheet {...sheet}>{items.length ? <CardList>{items.map(row)}</CardList> : empty}</Sheet>;

  const matches = matcher(query);
  const found = query
    ? items.filter((item) => matches(keyOf?.(item) ?? searchKey([describe(item).title, describe(item).subtitle])))
    : items;
  return (
    <Sheet {...sheet} holdsList>
      <Column>
        <SearchBar value={query} onChange={setQuery} />
      </Column>
      <RecordList
        items={found}
        filterKey={query}
        gap="none"
        renderItem={(item) => (
          <>
            {row(item)}
            <Divider />
          </>
        )}
      />
    </Sheet>
  );
}
