import {screen} from '@testing-library/react-native';
import {buildCategory, buildPerformer, buildRecord} from '../helpers/fixtures';
import {renderApp} from '../helpers/renderApp';
import {getLabels, getRowLabels, logPhotos, openTab, pressButton, selectOption} from '../helpers/userActions';

async function openStats() {
  await renderApp({
    rows: {
      performers: [buildPerformer(), buildPerformer({id: 'rin', name: 'Rin', sortOrder: 2})],
      categories: [buildCategory(), buildCategory({id: 'event', name: 'Event'})],
      records: [
        buildRecord({id: 'a', date: '2026-12-02', count: 3, categoryId: 'live'}),
        buildRecord({id: 'b', date: '2026-12-05', count: 2, categoryId: 'event'}),
        buildRecord({id: 'c', date: '2026-12-05', count: 4, performerId: 'rin'}),
        buildRecord({id: 'd', date: '2026-11-30', count: 6, performerId: 'rin'}),
        buildRecord({id: 'e', date: '2016-01-15', count: 1, performerId: 'rin'}),
      ],
    },
  });
  await openTab('Stats');
}

test('sums the month by performer', async () => {
  await openStats();

  expect(screen.getByLabelText('9 photos')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 event days')).toBeOnTheScreen();
  expect(getRowLabels()).toEqual(['Rank 1 · Mika · 5 photos · 55.6%', 'Rank 2 · Rin · 4 photos · 44.4%']);
});

test('narrows the total, the ranking and both charts to a category', async () => {
  await openStats();

  await selectOption('Live');

  expect(screen.getByLabelText('3 photos')).toBeOnTheScreen();
  expect(getRowLabels()).toEqual(['Rank 1 · Mika · 3 photos · 100.0%']);
  expect(getLabels('img', /./)).toEqual(['Photos by day. Dec 2: 3', 'Share of photos. Mika: 100.0%']);
});

test('narrows the ranking to the records without a category', async () => {
  await openStats();

  await selectOption('No category');

  expect(getRowLabels()).toEqual(['Rank 1 · Rin · 4 photos · 100.0%']);
});

test("shows the previous period's total", async () => {
  await openStats();

  expect(screen.getByText('November: 6')).toBeOnTheScreen();
});

test('disables Next at the current period', async () => {
  await openStats();

  expect(screen.getByRole('button', {name: 'Next month'})).toBeDisabled();
});

test('shows the empty state for a month without records', async () => {
  await openStats();

  await pressButton('Previous month');
  await pressButton('Previous month');

  expect(screen.getByText('No records in this period')).toBeOnTheScreen();
});

test('shows the date range of all time', async () => {
  await openStats();

  await selectOption('All time');

  expect(screen.getByText('Jan 15, 2016 – Dec 5, 2026')).toBeOnTheScreen();
});

test('starts the chart of a long history at the latest twelve months', async () => {
  await openStats();

  await selectOption('All time');

  const columnLabels = getLabels('button', /\d{4} · /);
  expect([columnLabels[0], columnLabels[11]]).toEqual(['January 2026 · 0 photos', 'December 2026 · 9 photos']);
});

test("opens a month from its column in the year's chart", async () => {
  await openStats();
  await selectOption('Year');

  await pressButton('November 2026 · 6 photos');

  expect(getRowLabels()).toEqual(['Rank 1 · Rin · 6 photos · 100.0%']);
});

test('includes a record that was saved while the tab was hidden', async () => {
  await openStats();
  await openTab('Log');

  await logPhotos('11');
  await openTab('Stats');

  expect(screen.getByLabelText('20 photos')).toBeOnTheScreen();
});

test('keeps the category filter in Performer Detail', async () => {
  await openStats();
  await selectOption('Live');

  await pressButton(/Mika/);

  expect(getRowLabels()).toEqual(['Wed, Dec 2 · 3 photos · Live']);
});

test("lists all of a performer's records after the filter chip is removed", async () => {
  await openStats();
  await selectOption('Live');
  await pressButton(/Mika/);

  await pressButton('Remove the filter Live');

  expect(getRowLabels()).toEqual(['Sat, Dec 5 · 2 photos · Event', 'Wed, Dec 2 · 3 photos · Live']);
});

test('draws valid chart paths for a single record', async () => {
  await renderApp({rows: {performers: [buildPerformer()], records: [buildRecord({date: '2026-12-01'})]}});

  await openTab('Stats');
  await selectOption('All time');
  await pressButton(/Mika/);

  const paths = screen.container.queryAll(({props}) => typeof props.d === 'string').map(({props}) => props.d);
  expect(paths.join(' ')).toMatch(/^[MLAZ\d\s.,-]+$/);
});
