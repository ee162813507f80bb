import { useState, type ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from 'components/CrashBoundary';
import { Theme } from 'components/Theme';
import { ServicesContext } from 'hooks/useServices';
import { RootNavigator } from 'navigation/RootNavigator';
import type { Services } from 'services/services';
import { Launch } from 'src/launch/Launch';
import { Translations } from 'src/launch/Translations';
import { createStore } from 'store/createStore';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Theme>
            <Translations>
              <CrashBoundary>
                <Launch>
                  <RootNavigator />
                </Launch>
              </CrashBoundary>
            </Translations>
          </Theme>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
