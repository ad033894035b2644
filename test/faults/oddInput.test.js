import fc from 'fast-check';
import { openLibrary } from '../fakes/library';
import { cbz } from '../support/comics';

const XML_PIECES = [
  '<ComicInfo>',
  '</ComicInfo>',
  '<Series>',
  '</Series>',
  '<Year>',
  '</Year>',
  '<Number>',
  '</Number>',
  '<__proto__>',
  '<![CDATA[',
  ']]>',
  '<!--',
  '<!DOCTYPE a [<!ENTITY e "&e;&e;">]>',
  '&e;',
  '&#0;',
  '&#xD800;',
  '&',
  '1999',
  '½',
  '\0',
  '😀',
];

test('any file name and any ComicInfo.xml import, and can be found again', async () => {
  const app = await openLibrary();
  let serial = 0;
  const property = fc.asyncProperty(
    fc.string({ unit: 'binary', maxLength: 260, size: 'max' }),
    fc.array(fc.constantFrom(...XML_PIECES), { maxLength: 14 }),
    async (name, pieces) => {
      const extra = {
        'ComicInfo.xml': pieces.join(''),
        'serial.txt': `${(serial += 1)}`,
      };
      const [job] = await app.importFiles(cbz(`${name}.cbz`, 1, { extra }));
      expect(job.outcome).toBe('added');
      const { title } = await app.comic(job.comicId);
      expect(title).toMatch(/^.{1,200}$/su);
      expect(await app.titles({ search: title })).toContain(title);
    },
  );
  await fc.assert(property, { seed: 67, numRuns: 150 });
});
