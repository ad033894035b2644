import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import plist from 'plist';
import xcode from 'xcode';
import { inProject, readJson, readText } from '../project.mjs';

const info = plist.parse(readText('ios/Panelloft/Info.plist'));
const project = xcode
  .project(inProject('ios/Panelloft.xcodeproj/project.pbxproj'))
  .parseSync();

test("the Xcode project holds every file of the app, at the app's version", () => {
  const referenced = Object.values(project.pbxFileReferenceSection())
    .filter(file => file.path?.startsWith('Panelloft/'))
    .map(file => file.name);
  assert.deepEqual(
    referenced.sort(),
    readdirSync(inProject('ios/Panelloft')).filter(name => name[0] !== '.'),
  );
  assert.equal(
    project.getBuildProperty('MARKETING_VERSION', 'Release'),
    readJson('package.json').version,
  );
});

test('the iPad app has a scene delegate, turns every way and shares the screen', () => {
  const { UISceneConfigurations } = info.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const delegate = scene.UISceneDelegateClassName.split('.').pop();
  assert(
    readText('ios/Panelloft/AppDelegate.swift').includes(`class ${delegate}:`),
  );
  assert.equal(new Set(info['UISupportedInterfaceOrientations~ipad']).size, 4);
  assert(!info.UIRequiresFullScreen);
});

test('Info.plist declares the types that the picker asks for, and the icon font', () => {
  const asked = readText('src/platform/device/pickerTypes.ts');
  assert.deepEqual(
    info.UTImportedTypeDeclarations.map(type => type.UTTypeIdentifier),
    asked.match(/[\w.]+-archive/g),
  );
  const [font] = info.UIAppFonts;
  assert(
    existsSync(
      inProject('node_modules/@react-native-vector-icons/ionicons/fonts', font),
    ),
  );
});

test('the iPad app asks for no permission, and declares no data collection', () => {
  const privacy = plist.parse(readText('ios/Panelloft/PrivacyInfo.xcprivacy'));
  assert.deepEqual(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    [],
  );
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
});
