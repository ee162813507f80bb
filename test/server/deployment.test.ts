import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { before, test } from 'node:test';
import type { Metafile } from 'esbuild';
import lock from 'functions/package-lock.json';
import { dependencies } from 'functions/package.json';
import { projectPath } from 'tools/shared/paths';

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

const rootLock = readJson(projectPath('package-lock.json'));
let bundle: Metafile;

before(() => {
  const report = projectPath('build/functions-bundle.json');
  execFileSync('npm', ['run', '-s', 'build', '--', `--metafile=${report}`], {
    cwd: projectPath('functions'),
  });
  bundle = readJson(report);
});

test('the deployed function holds code from functions/ and core/ alone', () => {
  const sources = Object.keys(bundle.inputs);
  assert.ok(sources.includes('ledger.ts'));
  assert.deepEqual(
    sources.filter(source => /^\.\.\/(?!core\/)/.test(source)),
    [],
  );
});

test('every package that it imports is deployed with it', () => {
  const missing = Object.values(bundle.outputs)
    .flatMap(({ imports }) => imports.map(({ path }) => path))
    .filter(path => !isBuiltin(path))
    .filter(
      path =>
        !Object.keys(dependencies).some(name =>
          `${path}/`.startsWith(`${name}/`),
        ),
    );
  assert.deepEqual(missing, []);
});

const versionsIn = ({ packages }: { packages: object }) =>
  Object.entries(packages)
    .filter(([path]) => path !== '')
    .map(
      ([path, { version }]) =>
        `${path.split('node_modules/').at(-1)}@${version}`,
    );

test('its lock file holds the versions that are tested here', () => {
  const advice = 'Run: npm run lock --workspace functions';
  assert.deepEqual(lock.packages[''].dependencies, dependencies, advice);
  const tested = new Set(versionsIn(rootLock));
  assert.deepEqual(
    versionsIn(lock).filter(version => !tested.has(version)),
    [],
    advice,
  );
});
