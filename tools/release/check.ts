import { runCommand } from 'tools/shared/command';
import { linkedPackages, nativePackages } from './autolinking';
import { buildBundle } from './bundle';
import { faultsOf, megabytes, type Release } from './faults';
import { PLATFORMS } from './run';

// Arguments go to `react-native bundle`, as in `--max-workers 1`.
runCommand(async () => {
  const faults: string[] = [];
  for (const platform of PLATFORMS) {
    console.log(`Bundling for ${platform}…`);
    const release: Release = {
      nativePackages: await nativePackages(),
      linkedPackages: await linkedPackages(platform),
      ...(await buildBundle(platform, process.argv.slice(2))),
    };
    console.log(
      `  ${megabytes(release.bytecodeBytes)} of bytecode from ${release.sources.length} files; ${release.linkedPackages.length} native packages linked`,
    );
    faults.push(...faultsOf(release).map(fault => `${platform}: ${fault}`));
  }
  if (faults.length > 0) throw new Error(faults.join('\n'));
});
