import type { ReactElement } from 'react';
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
import { createStore, type AppStore } from 'store/createStore';

const stores = new WeakMap<Services, AppStore>();

/** Android mounts the app anew when it recreates the activity, and two stores would overwrite each other's saves. */
function storeFor(services: Services): AppStore {
  const store = stores.get(services) ?? createStore(services);
  stores.set(services, store);
  return store;
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={storeFor(services)}>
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
