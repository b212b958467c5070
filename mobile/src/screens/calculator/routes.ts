import { financeRoles } from '@sunrafter/shared/roles';
import type { Screens } from '../../navigation/routes';
import { CalculatorScreen } from './CalculatorScreen';

export type CalculatorRoutes = {
  Calculator: { id?: string; requestId?: string; projectId?: string; roofDesignId?: string } | undefined;
};

export const calculatorScreens: Screens<CalculatorRoutes> = {
  Calculator: { component: CalculatorScreen, path: 'calculator/:id?', roles: financeRoles },
};
