import { faultsOf, type Release } from 'tools/release/faults';

const SOUND: Release = {
  sources: [
    'index.js',
    'services/device.ts',
    'node_modules/dayjs/dev/index.js',
  ],
  bytecodeBytes: 4_999_999,
  nativePackages: ['react-native-svg'],
  linkedPackages: ['expo', 'react-native-svg'],
};

it('passes a sound release', () => {
  expect(faultsOf(SOUND)).toEqual([]);
});

it.each<[Partial<Release>, string]>([
  [
    { sources: ['dev/billing/proof.ts'] },
    'dev/billing/proof.ts is in the bundle',
  ],
  [{ sources: ['test/firebase.json'] }, 'test/firebase.json is in the bundle'],
  [
    { sources: ['tools/shared/paths.ts'] },
    'tools/shared/paths.ts is in the bundle',
  ],
  [{ sources: ['node_modules/expo/src/winter/index.ts'] }, "imports 'expo'"],
  [{ bytecodeBytes: 5_000_000 }, 'not under 5.00 MB'],
  [{ linkedPackages: ['expo'] }, 'react-native-svg is not linked'],
])('fails one with %j', (change, fault) => {
  expect(faultsOf({ ...SOUND, ...change })).toEqual([
    expect.stringContaining(fault),
  ]);
});
