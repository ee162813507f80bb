import { ApplicationProvider } from '@ui-kitten/components';
import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PALETTES } from 'constants/theme/palette';
import { KIT_STYLES } from 'styles/kit';

/** Light or dark, following the phone. */
export function Theme({ children }: PropsWithChildren): ReactElement {
  const dark = useColorScheme() === 'dark';
  return (
    <ApplicationProvider
      styles={KIT_STYLES}
      theme={dark ? PALETTES.dark : PALETTES.light}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {children}
    </ApplicationProvider>
  );
}
