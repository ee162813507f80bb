import type { Bundle } from './bundle';

const BYTECODE_LIMIT_BYTES = 5_000_000;
const NEVER_SHIPPED = /^(dev|test|tools|functions)\//;
const EXPO_RUNTIME = 'node_modules/expo/src/winter/';

export interface Release extends Bundle {
  nativePackages: string[];
  linkedPackages: string[];
}

export const megabytes = (bytes: number): string =>
  `${(bytes / 1e6).toFixed(2)} MB`;

export function faultsOf({
  sources,
  bytecodeBytes,
  nativePackages,
  linkedPackages,
}: Release): string[] {
  const faults = [
    ...sources
      .filter(source => NEVER_SHIPPED.test(source))
      .map(source => `${source} is in the bundle`),
    ...nativePackages
      .filter(name => !linkedPackages.includes(name))
      .map(name => `${name} is not linked`),
  ];
  if (bytecodeBytes >= BYTECODE_LIMIT_BYTES)
    faults.push(`the bytecode is not under ${megabytes(BYTECODE_LIMIT_BYTES)}`);
  if (sources.some(source => source.startsWith(EXPO_RUNTIME)))
    faults.push(
      "something imports 'expo', whose fetch cannot send the recordings (see docs/releasing.md)",
    );
  return faults;
}
