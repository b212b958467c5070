import type { Screens } from '../../navigation/routes';

export type CalculatorRoutes = {
  Calculator: { id?: string; requestId?: string; projectId?: string; roofDesignId?: string } | undefined;
};

export const calculatorScreens: Screens<CalculatorRoutes> = {};
