import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../hooks/useFormat';
import { CardList } from './Card';
import { Stack } from './Layout';
import { AddRow } from './Rows';

const STEP = 12;

interface Props<T> {
  items: readonly T[];
  renderItem(item: T): ReactElement;
  /** The items are cards of their own, not rows of one card. */
  asCards?: boolean;
  /** How many items show at first. */
  first?: number;
  /** Rows after the items, such as an `AddRow`. */
  children?: ReactNode;
}

/** A list inside a scrolling screen. It starts with a few items, so the screen opens at once however many there are. */
export function ShortList<T extends { id: string }>({
  items,
  renderItem,
  asCards,
  first = STEP,
  children,
}: Props<T>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [limit, setLimit] = useState(first);
  const Frame = asCards ? Stack : CardList;
  return (
    <Frame>
      {items.slice(0, limit).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {items.length > limit && (
        <AddRow
          icon={ChevronDown}
          label={t('common.showMore', { left: format.number(items.length - limit) })}
          onPress={() => setLimit(limit + 2 * STEP)}
        />
      )}
      {children}
    </Frame>
  );
}
