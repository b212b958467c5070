import { useNavigation } from '@react-navigation/native';
import { can } from '@sunrafter/shared/entities/access';
import { isLowStock, type StockItem } from '@sunrafter/shared/entities/stockItem';
import { quantityOf } from '@sunrafter/shared/entities/stockMove';
import { seesFinance } from '@sunrafter/shared/roles';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { IconButton, QuickAction } from '../../components/Disc';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { InfoRow, ListRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ShortList } from '../../components/ShortList';
import { Stat } from '../../components/Stat';
import { WithRecord } from '../../components/WithRecord';
import { useFormat } from '../../hooks/useFormat';
import { useRelated } from '../../hooks/useRecords';
import { useActor } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { sorted } from '../../store/orders';
import { moveActions, type MoveAction } from './moveForm';
import { MoveRow } from './MoveRow';
import { MoveSheet } from './MoveSheet';
import { useQuantityText } from './useQuantityText';

const actionIcons = { add: PackagePlus, take: PackageMinus, count: ClipboardCheck };

function ItemNotice({ item, qty }: { item: StockItem; qty: number }): ReactElement | null {
  const { t } = useTranslation();
  if (!item.stocked) return <Notice message={t('problems.item_not_stocked')} />;
  if (item.archived) return <Notice message={t('stock.notice.archived')} />;
  if (qty < 0) return <Notice tone="error" message={t('stock.notice.negative')} />;
  return isLowStock(item, qty) ? <Notice tone="warning" message={t('stock.notice.low')} /> : null;
}

function ItemDetail({ item }: { item: StockItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const actor = useActor();
  const quantityText = useQuantityText();
  const moves = useRelated('stockMove', 'itemId', item.id);
  const history = useMemo(() => sorted(moves, ({ at }) => at).reverse(), [moves]);
  const qty = quantityOf(moves);
  const [action, setAction] = useState<MoveAction>();
  const edit = (): void => navigation.navigate('CatalogueItemForm', { id: item.id });

  return (
    <Screen
      title={item.name}
      subtitle={[t(`terms.itemKind.${item.kind}`), item.sku].filter(Boolean).join(' · ')}
      actions={
        can(actor, 'update', 'stockItem') && <IconButton icon={Pencil} label={t('stock.editItem')} onPress={edit} />
      }
    >
      {item.stocked && (
        <>
          <Row align="flex-start" gap="none">
            {moveActions.map((each) => (
              <QuickAction
                key={each}
                icon={actionIcons[each]}
                label={t(`stock.action.${each}`)}
                onPress={() => setAction(each)}
              />
            ))}
          </Row>
          <Row wrap align="stretch">
            <Stat
              label={t('stock.inStock')}
              value={quantityText(qty, item)}
              tone={isLowStock(item, qty) ? 'warning' : 'text'}
            />
            <Stat label={t('stock.minimum')} value={quantityText(item.minQty, item)} />
          </Row>
        </>
      )}
      <ItemNotice item={item} qty={qty} />
      {seesFinance(actor.role) && (
        <CardList>
          <InfoRow label={t('stock.cost')} value={format.money(item.unitCost)} />
          <InfoRow label={t('stock.price')} value={format.money(item.unitPrice)} />
        </CardList>
      )}
      <Section title={t('stock.history')}>
        <ShortList items={history} renderItem={(move) => <MoveRow move={move} item={item} />}>
          {!moves.length && (
            <ListRow
              icon={ClipboardCheck}
              iconTone="muted"
              title={t('stock.noMoves.title')}
              subtitle={t('stock.noMoves.message')}
            />
          )}
        </ShortList>
      </Section>
      {action && <MoveSheet action={action} itemId={item.id} onClose={() => setAction(undefined)} />}
    </Screen>
  );
}

export function StockItemScreen({ route }: ScreenProps<'StockItem'>): ReactElement {
  return (
    <WithRecord entity="stockItem" id={route.params.id}>
      {(item) => <ItemDetail item={item} />}
    </WithRecord>
  );
}
