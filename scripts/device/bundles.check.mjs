import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { test } from 'node:test';
import { inProject, readJson, run } from '../project.mjs';

const HERMES_FOLDER = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
}[`${process.platform} ${process.arch}`];

const OWN_SOURCE = /^\/(index\.js|App\.tsx|package\.json|src\/.+)$/;
const packageOf = source =>
  /.*\/node_modules\/((@[^/]+\/)?[^/]+)/.exec(source)?.[1];

test('the third-party notices are current', () => {
  run('node', ['scripts/notices/index.mjs', '--check']);
});

for (const system of ['ios', 'android']) {
  test(`the ${system} release bundle`, async t => {
    const folder = inProject('build/device', system);
    const bundle = `${folder}/index.bundle`;
    run('npx', [
      ...['expo', 'export:embed', '--platform', system, '--dev', 'false'],
      ...['--entry-file', 'index.js', '--minify', 'false'],
      ...['--bundle-output', bundle, '--assets-dest', folder],
      ...['--sourcemap-output', `${bundle}.map`],
    ]);
    const sources = readJson(`${bundle}.map`).sources.filter(source =>
      source.includes('/'),
    );

    await t.test('holds the adapters, and nothing from dev/ or test/', () => {
      assert(sources.includes('/src/platform/device/index.ts'));
      assert.deepEqual(
        sources.filter(
          source => !packageOf(source) && !OWN_SOURCE.test(source),
        ),
        [],
      );
    });

    await t.test('holds only packages that have a notice', () => {
      const named = readJson('src/assets/notices.json').flatMap(
        notice => notice.names,
      );
      const bundled = [...new Set(sources.map(packageOf))];
      assert.deepEqual(
        bundled.filter(name => name && !named.includes(name)),
        [],
      );
    });

    const skip = !HERMES_FOLDER && 'Hermes has no compiler for this machine';
    await t.test('compiles to Hermes bytecode', { skip }, () => {
      run(
        inProject(
          'node_modules/hermes-compiler/hermesc',
          HERMES_FOLDER,
          'hermesc',
        ),
        ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle],
      );
      t.diagnostic(`${statSync(`${bundle}.hbc`).size} bytes of bytecode`);
    });
  });
}
