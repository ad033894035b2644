const disk = require('node:fs');
const { fileURLToPath, pathToFileURL } = require('node:url');
const { createImageCutter } = require('../../src/platform/device/images');
const { setUpStorage } = require('./fakes/storage');

const storage = setUpStorage('android');

/** expo-image-manipulator, where an image is JSON that records what was done. */
function fakeManipulator() {
  const held = new Set();
  let saves = 0;
  function hold(object) {
    held.add(object);
    return Object.assign(object, { release: () => held.delete(object) });
  }

  function manipulate(source) {
    const isUri = typeof source === 'string';
    expect(isUri || held.has(source)).toBe(true);
    const steps = {};
    const context = hold({
      crop: crop => Object.assign(steps, { crop }) && context,
      resize: resize => Object.assign(steps, { resize }) && context,
      renderAsync: async () =>
        hold({
          ...(isUri && JSON.parse(disk.readFileSync(fileURLToPath(source)))),
          async saveAsync({ format }) {
            const image = JSON.stringify({ ...steps, format });
            const path = storage.write(`tmp/${saves++}`, image);
            return { uri: pathToFileURL(path).href };
          },
        }),
    });
    return context;
  }

  const library = {
    ImageManipulator: { manipulate },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  };
  return { held, cutter: createImageCutter(library, storage.files) };
}

const cutTo = (name, cut) => ({ ...cut, target: `${storage.root}/${name}` });

test('each cut is a band of the whole width, at least a pixel high', async () => {
  const { cutter, held } = fakeManipulator();
  await cutter.cut(
    storage.write('strip.tmp', '{"width":800}'),
    [
      cutTo('a.img', { top: 0, height: 1200, width: 300 }),
      cutTo('b.img', { top: 1200, height: 1, width: 300 }),
    ],
    'png',
  );
  expect(JSON.parse(storage.read('a.img'))).toEqual({
    crop: { originX: 0, originY: 0, width: 800, height: 1200 },
    resize: { width: 300, height: 450 },
    format: 'png',
  });
  expect(JSON.parse(storage.read('b.img'))).toMatchObject({
    crop: { originY: 1200 },
    resize: { height: 1 },
  });
  expect([held.size, storage.namesIn('tmp')]).toEqual([0, []]);
});

test.each([
  ['decoded', 'no image', 'a.img'],
  ['saved', '{"width":800}', 'no folder/a.img'],
])('an image that cannot be %s holds no memory', async (_, content, target) => {
  const { cutter, held } = fakeManipulator();
  const cuts = [cutTo(target, { top: 0, height: 9, width: 9 })];
  await expect(
    cutter.cut(storage.write('page.tmp', content), cuts, 'jpeg'),
  ).rejects.toBeDefined();
  expect(held.size).toBe(0);
});
