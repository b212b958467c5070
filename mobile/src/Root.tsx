import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { ConfirmProvider } from './components/Confirm';
import { ErrorBoundary, Failure, Splash } from './components/Fallback';
import { Toasts } from './components/Toasts';
import { EngineContext, useAccount, useServices } from './hooks/useServices';
import { useAppSelector, useSettings } from './hooks/useStore';
import { AppNavigator } from './navigation/AppNavigator';
import { AuthNavigator } from './screens/auth/AuthNavigator';
import { themes } from './theme/tokens';
import { ThemeContext } from './theme/useTheme';

function Phase(): ReactElement {
  const account = useAccount();
  const state = useAppSelector((all) => all.account);
  const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });

  if (state.phase === 'starting' || !(hasFonts || fontError)) return <Splash />;
  if (state.phase === 'storageFailed') return <Failure onRetry={() => account.open()} />;
  if (state.phase === 'signedOut') return <AuthNavigator />;
  return (
    <EngineContext key={state.memberId} value={account.engine!}>
      <AppNavigator />
    </EngineContext>
  );
}

export function Root(): ReactElement {
  const account = useAccount();
  const { onNetworkHint } = useServices();
  const { appearance } = useSettings();

  useEffect(() => {
    const syncNow = (): void => void account.engine?.syncNow();
    const stopHints = onNetworkHint(syncNow);
    const resumes = AppState.addEventListener('change', (state) => state === 'active' && syncNow());
    return () => {
      stopHints();
      resumes.remove();
    };
  }, [account, onNetworkHint]);

  return (
    <ThemeContext value={themes[appearance]}>
      <StatusBar style="light" />
      <ErrorBoundary>
        <ConfirmProvider>
          <Phase />
        </ConfirmProvider>
      </ErrorBoundary>
      <Toasts />
    </ThemeContext>
  );
}
