const { file } = require('./comics');

/**
 * Walks through every screen and sheet, and calls `look` with each one's name.
 * It needs `title` to be an unread comic of `pageCount` pages with a next issue.
 */
async function tour(app, { title, pageCount, other }, look) {
  async function sheet(name, opening) {
    await opening;
    await app.role('heading', name).last().waitFor();
    await look(name);
    await app.closeSheet();
  }

  await app.pick([file('Notes.cbz', 'text')]);
  await sheet('Import finished');
  await app.open(title);
  await app.forward(2);
  await app.overlay();
  await app
    .button(/^Bookmark page/)
    .first()
    .click();
  await look('Reader');
  await sheet('Bookmarks', app.button('Bookmarks').click());
  await sheet('Reader settings', app.id('reader-settings').click());
  await app.slideTo(pageCount, pageCount);
  await app.forward();
  await app.button('Favorite').click();
  await look('End card');
  await app.button('Close').click();
  await app.open(other);
  await app.forward();
  await app.choose('Vertical');
  await look('Vertical scroll');
  await app.closeReader();

  for (const [action, grouping] of [
    ['Tags', 'tag'],
    ['Add to collection', 'collection'],
  ]) {
    await app.menu(other, action);
    await app.button(`New ${grouping}`).click();
    await app.role('textbox', 'Name').fill('Rainy Sundays');
    await look(`New ${grouping}`);
    await app.button('Create').click();
    await app.button('Done').waitFor();
    await sheet(action);
  }
  await app.menu(other, 'Edit info');
  await app.sheetsGone();
  await look('Comic info');
  await app.button('Cancel').click();
  await sheet('Delete this comic?', app.menu(other, 'Delete'));
  await sheet('Filters', app.button('Filters').click());
  await sheet('Sort', app.button(/^Sort/).click());

  await app.id('shelf-reading').click();
  await sheet(other, app.button('More actions').first().click());
  for (const shelf of ['reading', 'favorites', 'recent', 'all']) {
    await app.id(`shelf-${shelf}`).click();
    await look(`Shelf ${shelf}`);
  }
  await app.button('Select').click();
  await app.tile(title).click();
  await look('Selecting');
  await app.button('Mark unread').click();
  await app.id('search-field').fill('no such comic');
  await app.text('No results').waitFor();
  await look('No results');

  for (const tab of ['Tags', 'Collections']) {
    await app.role('tab', tab).click();
    await look(`${tab} tab`);
  }
  await app.id('collection-row').click();
  await app.button('Add comics').click();
  await app.tile(title).click();
  await look('Add comics');
  await app.button('Done').click();
  await app.button('Reorder').waitFor();
  await look('Collection');
  await app.button('Reorder').click();
  await look('Reorder');
  await app.button('Done').click();
  await app.button('Back').click();
  await app.role('tab', 'Settings').click();
  await look('Settings');
  await app.button('Third-party notices').click();
  await look('Notices');
}

module.exports = { tour };
