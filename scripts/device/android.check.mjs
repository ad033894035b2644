import { XMLParser } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { readJson, readText } from '../project.mjs';
import { expoModules, nativeLibraries } from './autolinking.mjs';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const readManifest = path => parser.parse(readText(path), true).manifest;
const permissionsOf = manifest =>
  ['uses-permission', 'uses-permission-sdk-23'].flatMap(
    tag => manifest[tag] ?? [],
  );

const main = readManifest('android/app/src/main/AndroidManifest.xml');
const release = readManifest('android/app/src/release/AndroidManifest.xml');

function libraryManifests() {
  return [
    ...Object.values(nativeLibraries('android')).map(
      library => library.platforms.android,
    ),
    ...expoModules('android').flatMap(module => module.projects),
    { sourceDir: 'node_modules/react-native/ReactAndroid' },
  ].flatMap(({ sourceDir }) =>
    readdirSync(sourceDir, { recursive: true })
      .filter(path => /AndroidManifest\w*\.xml$/.test(path))
      .filter(path => !/^(build|src\/(debug|test|androidTest))/.test(path))
      .map(path => `${sourceDir}/${path}`),
  );
}

test('an Android release asks for no permission', t => {
  const own = [main, release].flatMap(permissionsOf);
  assert.deepEqual(
    own.filter(permission => permission.node !== 'remove'),
    [],
  );

  const asked = libraryManifests().flatMap(path =>
    permissionsOf(readManifest(path)).map(({ name }) => ({ name, path })),
  );
  assert(asked.length > 0, 'No manifest of a library was read.');
  assert.deepEqual(
    asked.filter(({ name }) => !own.some(removed => removed.name === name)),
    [],
  );
  t.diagnostic(`${asked.length} requests from libraries are removed`);
});

test('Android makes no backup, and rotates without a restart', () => {
  const { allowBackup, activity } = main.application;
  assert.equal(allowBackup, 'false');
  for (const change of ['orientation', 'screenSize', 'smallestScreenSize']) {
    assert(activity.configChanges.split('|').includes(change), change);
  }
});

test("an Android release has the app's version, and never the debug key", () => {
  const gradle = readText('android/app/build.gradle');
  assert(gradle.includes(`versionName "${readJson('package.json').version}"`));
  assert.doesNotMatch(gradle, /signingConfigs\.debug|debug\.keystore/);
});
