import type { Screens } from '../../navigation/routes';
import { StockItemScreen } from './StockItemScreen';
import { StockScreen, type StockFilter } from './StockScreen';

export type StockRoutes = {
  Stock: { filter?: StockFilter } | undefined;
  StockItem: { id: string };
};

export const stockScreens: Screens<StockRoutes> = {
  Stock: { component: StockScreen, path: 'stock', hasTabBar: true },
  StockItem: { component: StockItemScreen, path: 'stock/:id', hasTabBar: true },
};
