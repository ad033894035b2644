import { collectionQuery } from '../../src/rules/libraryQuery';
import { readInfo, saveInfo } from '../../src/services/comicInfoForm';
import {
  addBookmark,
  listBookmarks,
} from '../../src/services/database/bookmarks';
import {
  listCollections,
  reorderCollection,
  saveCollection,
} from '../../src/services/database/collections';
import { deleteGroup, linkComics } from '../../src/services/database/groupings';
import { listTags, saveTag } from '../../src/services/database/tags';
import { openLibrary, SCREEN } from '../fakes/library';

let app, a, b, c;
beforeEach(async () => {
  app = await openLibrary();
  [a, b, c] = [await app.add('A'), await app.add('B'), await app.add('C')];
});

const tag = (id, name = id) => saveTag(app.db, { id, name, color: '#E5484D' });
const collection = (id, name = id) => saveCollection(app.db, id, name, 0);

test.each([
  ['tag', tag, listTags],
  ['collection', collection, listCollections],
])('a %s name is unique whatever its case', async (_, save, list) => {
  await save('first', ' Été ');
  await expect(save('second', 'ÉTÉ')).rejects.toThrow('named “Été”');
  await expect(save('second', 'E\u0301te\u0301')).rejects.toThrow(
    'named “Été”',
  );
  await save('first', 'ÉTÉ');
  const others = ['Ete', '%', '_', '😀', `"it's"`];
  for (const name of others) {
    await save(name);
  }
  expect((await list(app.db)).map(group => group.name).sort()).toEqual(
    [...others, 'ÉTÉ'].sort(),
  );
});

test('a collection keeps a manual order, and shows its first cover', async () => {
  await collection('saga');
  await app.db.write(
    linkComics('collection', 'saga', [c, a]),
    linkComics('collection', 'saga', [c, b]),
  );
  expect(await app.titles(collectionQuery('saga'))).toEqual(['C', 'A', 'B']);
  await reorderCollection(app.db, 'saga', [b, c, a]);
  expect(await app.titles(collectionQuery('saga'))).toEqual(['B', 'C', 'A']);
  expect(await listCollections(app.db)).toMatchObject([
    { count: 3, coverId: b },
  ]);
});

test('tags match any, and every kind of filter must hold', async () => {
  await Promise.all([tag('red'), tag('blue'), collection('saga')]);
  await app.db.write(
    linkComics('tag', 'red', [a, b]),
    linkComics('tag', 'blue', [b, c]),
    linkComics('collection', 'saga', [a, c]),
  );
  await app.mark('read', c);
  await app.mark('favorite', a, b);
  const tagIds = ['red', 'blue'];
  expect(await app.titles({ filters: { tagIds } })).toEqual(['A', 'B', 'C']);
  expect(
    await app.titles({ filters: { tagIds: ['blue'], collectionId: 'saga' } }),
  ).toEqual(['C']);
  expect(
    await app.titles({
      filters: { statuses: ['unread', 'reading'], collectionId: 'saga' },
    }),
  ).toEqual(['A']);
  expect(
    await app.titles({
      shelf: 'recent',
      filters: { favoritesOnly: true, formats: ['cbz', 'pdf'] },
    }),
  ).toEqual(['B', 'A']);
  expect(await app.titles({ filters: { formats: ['pdf'] } })).toEqual([]);

  await deleteGroup(app.db, 'tag', 'red');
  expect(await app.titles({ filters: { tagIds } })).toEqual(['B', 'C']);
  expect(await app.titles()).toHaveLength(3);
});

test('a deleted tag or collection leaves the active filters', () => {
  app.library.filter({
    ...app.queryOf().filters,
    tagIds: ['red', 'blue'],
    collectionId: 'saga',
  });
  app.library.dropFromFilters('red');
  app.library.dropFromFilters('saga');
  expect(app.library.getState().filters).toMatchObject({
    tagIds: ['blue'],
    collectionId: null,
  });
});

test('saving info writes only what was edited', async () => {
  await tag('red');
  const { values } = await readInfo(app.db, a);
  const reader = await app.read(a);
  reader.turn(1);
  await reader.close(SCREEN);
  await app.mark('favorite', a);
  const before = await app.comic(a);

  await saveInfo(
    app.db,
    a,
    values,
    { ...values, volume: '0', tag: ['red'] },
    before.updatedAt,
  );
  expect(await app.comic(a)).toEqual({
    ...before,
    volume: 0,
    placeInSeries: expect.any(String),
  });
  expect((await readInfo(app.db, a)).values.tag).toEqual(['red']);
});

test('a page has one bookmark, and nothing but removing it loses its note', async () => {
  const bookmark = {
    id: 'first',
    comicId: a,
    pageIndex: 1,
    note: 'Kept',
    createdAt: 0,
  };
  await addBookmark(app.db, { ...bookmark, note: null });
  await addBookmark(app.db, { ...bookmark, id: 'undone' });
  await addBookmark(app.db, { ...bookmark, id: 'second', note: null });
  await app.mark('read', a);
  await app.mark('unread', a);
  expect(await listBookmarks(app.db, a)).toEqual([bookmark]);
});
