import type { ApplicationProviderProps } from '@ui-kitten/components';
import kit from 'assets/theme/kit.json';

type KitStyles = Extract<
  ApplicationProviderProps,
  { styles: unknown }
>['styles'];

/** Written by `npm run theme:build`. */
export const KIT_STYLES = kit as unknown as KitStyles;
