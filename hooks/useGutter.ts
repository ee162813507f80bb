import { useWindowDimensions } from 'react-native';
import { SPACE } from 'constants/theme/metrics';

const SMALL_PHONE_WIDTH = 360;

/** The margin at each side of a screen. */
export function useGutter(): number {
  return useWindowDimensions().width < SMALL_PHONE_WIDTH ? SPACE.l : SPACE.xl;
}
