import { useTheme } from '@ui-kitten/components';
import type { Palette } from 'constants/theme/palette';

export const useColors = (): Palette => useTheme() as Palette;
