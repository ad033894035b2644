/* eslint-env jest */
const { UnreadableFile } = require('../../src/rules/faults');
const { setUpHost } = require('./hostReader');

const folder = process.env.RAR_CORPUS;
const host = setUpHost();
const rars = require(`${folder}/manifest.json`).filter(({ container }) =>
  container.startsWith('rar'),
);
const isReadable = sample => sample.expect.outcome === 'imported';

test.each(rars.filter(isReadable))('$file gives its pages', async sample => {
  const archive = `${folder}/${sample.file}`;
  const hashes = await host.hashes(archive, await host.pages(archive));
  const inOrder = list => (sample.alternative ? [...list].sort() : list);
  expect(inOrder(hashes)).toEqual(inOrder(sample.expect.pageSha256));
});

test.each(rars.filter(sample => !isReadable(sample)))(
  '$file is refused',
  async ({ file, expect: { outcome } }) => {
    const error = await host.pages(`${folder}/${file}`).catch(thrown => thrown);
    expect(error).toBeInstanceOf(UnreadableFile);
    expect(error.fault === 'no-images').toBe(outcome === 'no-images');
    expect(error.fault === 'locked-archive').toBe(file.includes('encrypted'));
    expect(error.fault === 'split').toBe(file.includes('multi-volume'));
  },
);
