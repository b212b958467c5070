import type { Screens } from '../../navigation/routes';

export type QuoteRoutes = {
  Quotes: undefined;
  Quote: { id?: string; requestId?: string; projectId?: string };
};

export const quoteScreens: Screens<QuoteRoutes> = {};
