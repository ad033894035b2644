// Compiles the RAR module for this machine, under sanitizers, and tests it.
// Usage: UNRAR_PREFIX=<where libunrar is> npm run test:rar [-- <corpus folder>]
import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readdirSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { inProject } from '../../scripts/project.mjs';

const { CXX = 'c++', UNRAR_PREFIX = '/usr', INIT_CWD = '.' } = process.env;
const [corpus] = process.argv.slice(2);
const unrar = resolve(INIT_CWD, UNRAR_PREFIX);
const output = inProject('build/rar');
const STRICT =
  '-std=c++20 -Wall -Wextra -Wpedantic -Wconversion -Wshadow -Werror';
const SANITIZED =
  '-g -O1 -fsanitize=address,undefined -fno-sanitize-recover=all';

function step(program, args, env) {
  const { status, error } = spawnSync(program, args.flat(), {
    cwd: inProject(),
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Both native builds offer Nitro's headers in one flat folder. */
function gatherNitroHeaders() {
  const sources = inProject('node_modules/nitro-core/native/cpp');
  mkdirSync(`${output}/NitroModules`, { recursive: true });
  for (const file of readdirSync(sources, { recursive: true })) {
    if (file.endsWith('.hpp')) {
      copyFileSync(
        `${sources}/${file}`,
        `${output}/NitroModules/${basename(file)}`,
      );
    }
  }
}

// The Nitro class needs a JavaScript engine to run, so it is only compiled.
gatherNitroHeaders();
step(CXX, [
  STRICT.split(' '),
  ['-fsyntax-only', 'modules/rar/cpp/HybridRar.cpp'],
  ['-isystem', output],
  ['-isystem', 'modules/rar/nitrogen/generated/shared/c++'],
  ['-isystem', 'node_modules/react-native/ReactCommon/jsi'],
]);

step(CXX, [
  `${STRICT} ${SANITIZED} -D_UNIX -Imodules/rar/cpp`.split(' '),
  ['test/rar/driver.cpp', 'modules/rar/cpp/RarCore.cpp'],
  ['-isystem', `${unrar}/include`],
  [`-L${unrar}/lib`, `-Wl,-rpath,${unrar}/lib`, '-lunrar'],
  ['-o', `${output}/driver`],
]);

step('npx', ['jest', '--config', 'test/rar/jest.config.js'], {
  RAR_DRIVER: `${output}/driver`,
  RAR_CORPUS: corpus ? resolve(INIT_CWD, corpus) : '',
});
