import { financeRoles } from '@sunrafter/shared/roles';
import type { Screens } from '../../navigation/routes';
import { QuotePreviewScreen } from './QuotePreviewScreen';
import { QuoteScreen } from './QuoteScreen';
import { QuotesScreen } from './QuotesScreen';

export type QuoteRoutes = {
  Quotes: undefined;
  Quote: { id?: string; requestId?: string; projectId?: string };
  QuotePreview: { id: string };
};

export const quoteScreens: Screens<QuoteRoutes> = {
  Quotes: { component: QuotesScreen, path: 'quotes', roles: financeRoles, hasTabBar: true },
  Quote: { component: QuoteScreen, path: 'quote/:id?', roles: financeRoles },
  QuotePreview: { component: QuotePreviewScreen, path: 'preview-quote/:id', roles: financeRoles },
};
