// Writes the third-party notices that Settings shows. With --check, it fails
// if they are out of date instead.
import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { inProject, readJson, readText } from '../project.mjs';

const NOTICES = 'src/assets/notices.json';
/** Licence file to names: native code, and packages published without theirs. */
const ENGINES = readJson('scripts/notices/engines.json');
const { packages } = readJson('package-lock.json');

/** Production packages depend on these, but only to build with. */
const BUILD_TOOLS = [
  /^@babel\/(?!runtime$)|^babel-|^@types\/|^metro-(?!runtime$)/,
  /^@expo\/(cli|config|dom-webview|env|fingerprint|image-utils|local-|metro)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /expo-modules-(autolinking|macros-plugin)$/,
  /^(commander|find-up|hermes-compiler|plist|react-devtools-core)$/,
  /^(tinyglobby|typeorm|ws|yargs)$/,
];

/** The folder in which Node finds `name` when the package at `from` asks. */
function locate(name, from) {
  const folder = `${from && `${from}/`}node_modules/${name}`;
  return packages[folder] || !from
    ? folder
    : locate(name, from.replace(/\/?node_modules\/(@[^/]+\/)?[^/]+$/, ''));
}

function shippedPackages(from = '', found = new Map()) {
  for (const name of Object.keys(packages[from].dependencies ?? {})) {
    const folder = locate(name, from);
    if (!found.has(folder) && !BUILD_TOOLS.some(tool => tool.test(name))) {
      shippedPackages(folder, found.set(folder, name));
    }
  }
  return found;
}

function licenceOf(folder) {
  const files = readdirSync(inProject(folder))
    .filter(file => /^(licen[cs]e|copying|notice)/i.test(file))
    .sort();
  const { license } = readJson(`${folder}/package.json`);
  assert(files.length > 0 || license, `${folder} names no licence.`);
  return files.length > 0
    ? files.map(file => readText(`${folder}/${file}`)).join('\n\n')
    : `Published under the ${license} licence, without a licence text of its own.`;
}

function collectNotices() {
  const namesByText = new Map();
  function add(name, licence) {
    const text = licence.replace(/[ \t\r]+$/gm, '').replace(/^\n+|\n+$/g, '');
    namesByText.set(text, (namesByText.get(text) ?? new Set()).add(name));
  }

  for (const [file, names] of Object.entries(ENGINES)) {
    names.forEach(name => add(name, readText(file)));
  }
  const listed = Object.values(ENGINES).flat();
  for (const [folder, name] of shippedPackages()) {
    if (!listed.includes(name)) {
      add(name, licenceOf(folder));
    }
  }

  const { compare } = new Intl.Collator('en');
  return [...namesByText]
    .map(([text, names]) => ({ names: [...names].sort(compare), text }))
    .sort((a, b) => compare(a.names[0], b.names[0]));
}

const notices = `${JSON.stringify(collectNotices(), null, 2)}\n`;
if (process.argv.includes('--check')) {
  assert(
    readText(NOTICES) === notices,
    `${NOTICES} is out of date. Run "npm run notices".`,
  );
} else {
  writeFileSync(inProject(NOTICES), notices);
}
