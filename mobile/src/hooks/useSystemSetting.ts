import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Something that the user can change outside the app, such as a permission. It is read again when they return. */
export function useSystemSetting<T>(read: () => Promise<T>): [value: T | undefined, reread: () => void] {
  const [value, setValue] = useState<T>();
  const reread = useCallback(() => void read().then(setValue), [read]);
  useEffect(() => {
    reread();
    const returns = AppState.addEventListener('change', (state) => state === 'active' && reread());
    return () => returns.remove();
  }, [reread]);
  return [value, reread];
}
