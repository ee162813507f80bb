import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { CrashBoundary } from 'components/CrashBoundary';
import { Deferred } from 'components/Deferred';

function Guard({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  return (
    <CrashBoundary
      onLeave={() =>
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })
      }
    >
      {children}
    </CrashBoundary>
  );
}

/** A screen starts to open before it is drawn, and a crash in it leaves the others working. */
export const screenLayout = ({ children }: PropsWithChildren): ReactElement => (
  <Guard>
    <Deferred>{children}</Deferred>
  </Guard>
);
