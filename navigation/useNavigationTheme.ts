import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useColors } from 'hooks/useColors';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  const dark = useColorScheme() === 'dark';
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.link,
        background: colors.page,
        card: colors.page,
        text: colors.text,
        border: colors.outline,
        notification: colors.pinkInk,
      },
    }),
    [colors, dark],
  );
}
