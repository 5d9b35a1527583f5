import { openTab, press, renderApp, screen, typeText } from '../support/app';
import { buildCompleteDataset, buildDataset } from '../support/records';

test('a hidden tab runs no query on a write', async () => {
  const { database } = await renderApp(buildCompleteDataset());
  await openTab('Supports');
  await openTab('Follow-ups');
  const getAllSync = jest.spyOn(database, 'getAllSync');

  await press('Email the OT', 'checkbox');

  expect(getAllSync.mock.calls.filter(([sql]) => /FROM (supports|sessions)/.test(sql))).toEqual([]);
});

test('a long session log renders only its first rows', async () => {
  await renderApp(buildDataset({ services: [{}], sessions: Array(300).fill({}) }));

  await press(/^Speech/);

  expect(screen.getAllByText('30 min').length).toBeLessThan(50);
});

describe('search', () => {
  async function search(dataset, query) {
    await renderApp(dataset);
    await press('Search');
    await typeText('Search', query);
  }

  test('a result opens its record', async () => {
    await search(buildCompleteDataset(), 'send the');

    await press(/Action item/);

    expect(screen).toHavePathname('/meeting/detail');
  });

  test('no result shows "No matches"', async () => {
    await search(buildCompleteDataset(), 'zebra');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  test('a group with many matches can be expanded', async () => {
    await search(buildDataset({ supports: Array(7).fill({}) }), 'extra');

    await press('More from Supports');

    expect(screen.getAllByText('Extra time')).toHaveLength(7);
  });
});
