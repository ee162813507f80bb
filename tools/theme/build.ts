import { writeFile } from 'node:fs/promises';
import { SchemaProcessor } from '@eva-design/processor';
import { runCommand } from 'tools/shared/command';
import { projectPath } from 'tools/shared/paths';
import { KIT_MAPPING } from './mapping';

type Schema = Parameters<SchemaProcessor['process']>[0];

// UI Kitten would otherwise process its mapping at every start, blocking the first screen.
runCommand(async () => {
  const styles = new SchemaProcessor().process(
    KIT_MAPPING as unknown as Schema,
  );
  await writeFile(
    projectPath('assets/theme/kit.json'),
    `${JSON.stringify(styles, null, 1)}\n`,
  );
});
