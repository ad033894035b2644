import assert from 'node:assert/strict';
import { readdirSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import { inProject, readJson, run } from '../project.mjs';
import { autolinking, expoModules, nativeLibraries } from './autolinking.mjs';

const RAR_WIRING = {
  ios: ['podspecPath', inProject('modules/rar/PanelloftRar.podspec')],
  android: ['packageInstance', 'new RarPackage()'],
};

function emptyFolder(name) {
  const folder = inProject('build/device', name);
  rmSync(folder, { recursive: true, force: true });
  return folder;
}

const foundByCli = JSON.parse(run('npx', ['react-native', 'config']));

for (const system of ['ios', 'android']) {
  const libraries = nativeLibraries(system);

  test(`both autolinkers agree on ${system}, and find the RAR module`, () => {
    const [field, value] = RAR_WIRING[system];
    for (const found of [libraries, foundByCli.dependencies]) {
      assert.deepEqual(
        Object.keys(found).sort(),
        Object.keys(libraries).sort(),
      );
      assert.equal(found['panelloft-rar'].platforms[system][field], value);
    }
  });

  test(`every Expo module is linked on ${system}`, () => {
    const linked = expoModules(system).map(module => module.packageName);
    const missing = Object.keys(readJson('package.json').dependencies).filter(
      name => name.startsWith('expo') && !linked.includes(name),
    );
    assert.deepEqual(missing, []);
  });

  test(`codegen covers every library that has a spec on ${system}`, () => {
    const output = emptyFolder(`codegen-${system}`);
    run('node', [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      ...['--path', '.', '--targetPlatform', system, '--outputPath', output],
    ]);
    const made = readdirSync(output, { recursive: true }).map(path =>
      basename(path),
    );
    const missing = Object.values(libraries)
      .map(({ root }) => readJson(`${root}/package.json`).codegenConfig)
      .filter(spec => spec && !spec.includesGeneratedCode)
      .filter(spec => !made.some(name => name.startsWith(spec.name)));
    assert.deepEqual(missing, []);
  });
}

test('no native library is installed twice', () => {
  assert.deepEqual(autolinking('verify').duplicates, []);
});

test('the Nitro bindings are what "npx nitrogen" makes in modules/rar', () => {
  const fresh = emptyFolder('nitrogen');
  run('npx', ['nitrogen', '--out', fresh], 'modules/rar');
  run('diff', ['-r', 'modules/rar/nitrogen/generated', fresh]);
});
