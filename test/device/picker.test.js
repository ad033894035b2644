const { createPicker } = require('../../src/platform/device/picker');
const { failureOf } = require('./failureOf');
const { fakePicker } = require('./fakes/picker');
const { SYSTEMS, setUpStorage } = require('./fakes/storage');

const NAMES = ['What If? #1 100%.cbz', 'b.cbr', 'c.pdf'];

function setUpPicker(system) {
  const tablet = setUpStorage(system);
  beforeEach(() => {
    NAMES.forEach(name => tablet.write(`Originals/${name}`, name));
    tablet.library = fakePicker(system, tablet);
    tablet.picker = createPicker(system, tablet.library, tablet.files);
  });
  return tablet;
}

describe.each(SYSTEMS)('the picker on %s', system => {
  const tablet = setUpPicker(system);

  test("a batch outlives the system's copies, and leaves the originals", async () => {
    const picked = await tablet.picker.pick();
    await tablet.files.remove(`${tablet.root}/tmp`);
    await tablet.files.remove(`${tablet.root}/Caches`);
    for (const file of picked) {
      await file.copyTo(`${tablet.root}/Documents/${file.name}`);
      await file.release();
    }
    for (const folder of ['Documents', 'Originals']) {
      expect(tablet.namesIn(folder)).toEqual(NAMES);
      expect(NAMES.map(name => tablet.read(`${folder}/${name}`))).toEqual(
        NAMES,
      );
    }
  });

  test('files that are never copied leave nothing staged', async () => {
    const picked = await tablet.picker.pick();
    expect(picked.map(file => file.stagedBytes)).toEqual(
      NAMES.map(name => (system === 'ios' ? name.length : 0)),
    );
    for (const file of picked) {
      await file.release();
    }
    expect(tablet.namesIn('Documents')).toEqual([]);
    expect(tablet.namesIn('Originals')).toEqual(NAMES);
  });

  test('a sweep takes staging folders and nothing else', async () => {
    await tablet.files.makeFolder(`${tablet.root}/Documents/library`);
    await tablet.library.keepLocalCopy({
      files: [],
      destination: 'documentDirectory',
    });
    await tablet.picker.sweep();
    expect(tablet.namesIn('Documents')).toEqual(['library']);
  });

  test('cancelling, or picking twice at once, gives no files', async () => {
    for (const code of Object.values(tablet.library.errorCodes)) {
      tablet.library.pick = () => Promise.reject({ code });
      expect(await tablet.picker.pick()).toEqual([]);
    }
    tablet.library.pick = () => Promise.reject({ code: 'NULL_PRESENTER' });
    await expect(tablet.picker.pick()).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });
});

describe('the picker on ios alone', () => {
  const tablet = setUpPicker('ios');

  test('asks for the type of whichever app owns an extension', async () => {
    tablet.library.knownTypes = {
      pdf: { UTType: 'com.adobe.pdf' },
      cbz: { UTType: 'com.example.cbz' },
      cbr: { UTType: 'cx.c3.cbr-archive' },
    };
    await tablet.picker.pick();
    expect(tablet.library.askedTypes).toEqual([
      'com.adobe.pdf',
      'cx.c3.cbz-archive',
      'cx.c3.cbr-archive',
      'com.example.cbz',
    ]);
    delete tablet.library.knownTypes.cbr;
    await tablet.picker.pick();
    expect(tablet.library.askedTypes).toContain('public.data');
  });

  test('a file that cannot be staged fails by itself', async () => {
    const { keepLocalCopy } = tablet.library;
    tablet.library.keepLocalCopy = async request => {
      await tablet.files.remove(`${tablet.root}/tmp/${NAMES[0]}`);
      return keepLocalCopy(request);
    };
    const [lost, kept] = await tablet.picker.pick();
    expect(lost.stagedBytes).toBe(0);
    await expect(lost.copyTo(`${tablet.root}/copy`)).rejects.toThrow('ENOENT');
    await lost.release();
    await kept.copyTo(`${tablet.root}/copy`);
    expect(tablet.read('copy')).toBe(NAMES[1]);
  });
});

describe('the picker on android alone', () => {
  const tablet = setUpPicker('android');

  test("asks for comics of no known type, and for the system's own", async () => {
    tablet.library.knownTypes = { cbr: { mimeType: 'application/x-maker' } };
    await tablet.picker.pick();
    expect(tablet.library.askedTypes).toContain('application/octet-stream');
    expect(tablet.library.askedTypes).toContain('application/x-maker');
    expect(tablet.library.askedTypes).not.toContain(null);
  });

  test('an empty file and a full disk differ, and leave nothing', async () => {
    tablet.write(`Originals/${NAMES[0]}`, '');
    const [empty, large] = await tablet.picker.pick();
    expect(await failureOf(empty.copyTo(`${tablet.root}/a`))).toBe('empty');
    tablet.library.isDiskFull = true;
    expect(await failureOf(large.copyTo(`${tablet.root}/a`))).toMatch('ENOSPC');
    await large.release();
    expect(tablet.namesIn('Documents')).toEqual([]);
  });
});
