/** Corrects the network where the recordings are few, or less distinct than a model should be. */
import type { Context } from './context';
import { spectraOf, type Spectra } from './model';

export function articulate(context: Context): Spectra {
  return spectraOf(context);
}
