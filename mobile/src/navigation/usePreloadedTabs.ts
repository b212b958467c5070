import { useEffect, useState } from 'react';
import type { TabRoutes } from './routes';

const PRELOAD_ORDER: (keyof TabRoutes)[] = ['Customers', 'Requests', 'Projects', 'More'];

/** The delay between two mounts, which leaves the JavaScript thread free to handle input. */
const PRELOAD_INTERVAL_MS = 150;

/** Returns the tabs to mount in the background. The list grows one tab at a time, so that start-up is not delayed. */
export function usePreloadedTabs(): (keyof TabRoutes)[] {
  const [tabCount, setTabCount] = useState(0);
  useEffect(() => {
    if (tabCount === PRELOAD_ORDER.length) return;
    const timer = setTimeout(() => setTabCount(tabCount + 1), PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [tabCount]);
  return PRELOAD_ORDER.slice(0, tabCount);
}
