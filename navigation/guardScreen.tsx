import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { CrashBoundary } from 'components/CrashBoundary';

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

/** A navigator's `screenLayout`: a crash in one screen leaves the others working. */
export const guardScreen = ({ children }: PropsWithChildren): ReactElement => (
  <Guard>{children}</Guard>
);
