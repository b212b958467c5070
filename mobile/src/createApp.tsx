import { useEffect, type ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AccountContext, ServicesContext } from './hooks/useServices';
import { createI18n } from './i18n/createI18n';
import { Root } from './Root';
import type { Services } from './services/Services';
import { createStore } from './store/createStore';
import { keepSettings } from './store/keepSettings';
import { Account } from './sync/Account';

/** Builds the app around the services that an entry point hands in. */
export function createApp(services: Services): ComponentType {
  const store = createStore();
  const i18n = createI18n();
  const account = new Account(services, store, (engine) => engine.start());
  const settingsLoaded = keepSettings(services, store, ({ language }) => {
    account.http.language = language;
    void i18n.changeLanguage(language);
  });

  return function App() {
    useEffect(() => {
      void settingsLoaded.then(() => account.open());
      return () => account.close();
    }, []);

    return (
      <ServicesContext value={services}>
        <AccountContext value={account}>
          <Provider store={store} stabilityCheck="never">
            <I18nextProvider i18n={i18n}>
              <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <Root />
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </I18nextProvider>
          </Provider>
        </AccountContext>
      </ServicesContext>
    );
  };
}
