// Draws mark.svg as the app icon and the launch mark, at every size.
import { writeFileSync } from 'node:fs';
import { launchChromium } from '../../test/support/chromium.js';
import { inProject, readText } from '../project.mjs';

const BRAND = '#1450B4';
const MARK = readText('scripts/icons/mark.svg');
const IOS = 'ios/Panelloft/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const LAUNCH_POINTS = 192;
const IOS_ICONS = [
  ...[20, 29, 40, 76, 83.5].map(points => ['ipad', points, 2]),
  ...[20, 29, 40].map(points => ['ipad', points, 1]),
  ['ios-marketing', 1024, 1],
];
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
/** A launcher may mask all but a circle of 66 dp in an icon of 108. */
const ADAPTIVE_SHARE = 0.66;

const browser = await launchChromium('');
const page = await browser.newPage();

async function draw(file, pixels, { ground, share = 1 } = {}) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<style>
    body { margin: 0; background: ${ground ?? 'none'} }
    svg { display: block; scale: ${share} }
  </style>${MARK}`);
  await page.screenshot({ path: inProject(file), omitBackground: !ground });
}

function describe(set, images) {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeFileSync(
    inProject(IOS, set, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

const icons = [];
for (const [idiom, points, scale] of IOS_ICONS) {
  const filename = `icon-${points}@${scale}x.png`;
  await draw(`${IOS}/AppIcon.appiconset/${filename}`, points * scale, {
    ground: BRAND,
  });
  icons.push({
    filename,
    idiom,
    scale: `${scale}x`,
    size: `${points}x${points}`,
  });
}
describe('AppIcon.appiconset', icons);

await draw(`${IOS}/LaunchMark.imageset/mark@2x.png`, LAUNCH_POINTS * 2);
describe('LaunchMark.imageset', [
  { filename: 'mark@2x.png', idiom: 'universal', scale: '2x' },
]);

for (const [name, density] of Object.entries(DENSITIES)) {
  const file = `${ANDROID}/mipmap-${name}/ic_launcher_foreground.png`;
  await draw(file, 108 * density, { share: ADAPTIVE_SHARE });
}
await draw(`${ANDROID}/drawable-xxhdpi/launch_mark.png`, LAUNCH_POINTS * 3);

await browser.close();
