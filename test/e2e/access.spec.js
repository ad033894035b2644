const axe = require('axe-core');
const { cbz } = require('../support/comics');
const { tour } = require('../support/tour');
const { expect, test } = require('./harness');

/** Runs in the page. */
async function findFaults() {
  const { violations } = await window.axe.run({ preload: false });
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
  const roles = ['button', 'tab', 'checkbox', 'radio', 'switch', 'slider'].map(
    role => `[role=${role}]`,
  );
  const small = [...document.querySelectorAll([...roles, 'input', 'textarea'])]
    .filter(
      control =>
        control.checkVisibility() &&
        Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map(control => `Smaller than 44: ${control.ariaLabel}`);
  return [...serious, ...small];
}

for (const colorScheme of ['light', 'dark']) {
  test(`every screen is labelled, legible and thumb-sized in ${colorScheme}`, async ({
    app,
  }) => {
    test.slow();
    await app.page.emulateMedia({ colorScheme });
    await app.page.evaluate(axe.source);
    // Polling outlasts a fade, during which colours are not yet their own.
    const look = name =>
      expect
        .configure({ soft: true })
        .poll(() => app.page.evaluate(findFaults), {
          message: name,
        })
        .toEqual([]);

    await app.text('Your library is empty').waitFor();
    await look('Empty library');
    await app.stock(
      ...['Saga #1', 'Saga #2', 'Tale'].map(title => cbz(`${title}.cbz`, 8)),
    );
    await tour(app, { title: 'Saga #1', pageCount: 8, other: 'Tale' }, look);
  });
}
