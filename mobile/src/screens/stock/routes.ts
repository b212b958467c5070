import type { Screens } from '../../navigation/routes';

export type StockRoutes = {
  Stock: { filter?: 'low' } | undefined;
  StockItem: { id: string };
};

export const stockScreens: Screens<StockRoutes> = {};
