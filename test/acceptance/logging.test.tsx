import {fireEvent, screen} from '@testing-library/react-native';
import {sql} from 'drizzle-orm';
import {notificationAsync} from 'expo-haptics';
import {StatsService} from '@/services/StatsService/StatsService';
import {buildCategory, buildPerformer, buildRecord} from '../helpers/fixtures';
import {renderApp} from '../helpers/renderApp';
import {
  advanceTime,
  fillField,
  getLabels,
  getRowLabels,
  logPhotos,
  openTab,
  pressButton,
  selectOption,
} from '../helpers/userActions';

const mika = buildPerformer();
const rin = buildPerformer({id: 'rin', name: 'Rin', sortOrder: 2});
const rows = {performers: [mika, rin], categories: [buildCategory()]};

async function logFirstRecord() {
  await renderApp();
  await pressButton('Add your first performer');
  await fillField('Name', 'Mika');
  await pressButton('Save');
  await logPhotos('3');
}

test('shows the first record in the month list', async () => {
  await logFirstRecord();

  expect(getRowLabels()).toEqual(['Mika · 3 photos']);
});

test("counts the first record in the month's total in Stats", async () => {
  await logFirstRecord();

  await openTab('Stats');

  expect(screen.getByLabelText('3 photos')).toBeOnTheScreen();
});

test.each(['0', '1000'])('rejects the count %s with a message and saves nothing', async (countText) => {
  const app = await renderApp({rows});

  await logPhotos(countText);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 1 to 999');
  expect(app.readRows().records).toEqual([]);
});

test('saves a record while offline and counts it in Stats', async () => {
  const app = await renderApp({rows});
  app.backupApi.switches.offline = true;

  await logPhotos('2');
  await openTab('Stats');

  expect(getRowLabels()).toEqual(['Rank 1 · Mika · 2 photos · 100.0%']);
});

test('saves one record for two presses within 500 ms', async () => {
  await renderApp({rows});
  await fillField('Number of photos', '3');

  await fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  await advanceTime(499);
  await fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  await advanceTime();

  expect(getRowLabels()).toEqual(['Mika · 3 photos']);
});

test('saves a second record within 500 ms when the performer changed', async () => {
  await renderApp({rows});

  await fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  await fireEvent.press(screen.getByRole('radio', {name: 'Rin'}));
  await pressButton('Save');

  expect(getRowLabels()).toEqual(['Rin · 1 photo', 'Mika · 1 photo']);
});

test('resets the count and the memo after Save, and keeps the performer and the category', async () => {
  await renderApp({rows});
  await selectOption('Rin');
  await pressButton('Category: No category');
  await selectOption('Live');
  await fillField('Memo (optional)', 'Birthday');

  await logPhotos('4');
  await pressButton('Save');

  expect(getRowLabels()).toEqual(['Rin · 1 photo · Live', 'Rin · 4 photos · Live · Birthday']);
});

test('removes the saved record on Undo', async () => {
  await renderApp({rows});
  await logPhotos('2');
  await logPhotos('3');

  await pressButton('Undo');

  expect(getRowLabels()).toEqual(['Mika · 2 photos']);
});

test('shows an error and keeps the input when the write fails', async () => {
  const app = await renderApp({rows});
  app.database.run(sql`PRAGMA query_only = ON`);

  await logPhotos('7');

  expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Number of photos')).toHaveDisplayValue('7');
});

test('preselects the last performer after a restart', async () => {
  const app = await renderApp({rows});
  await selectOption('Rin');
  await pressButton('Save');

  await app.restartApp();

  expect(screen.getByRole('radio', {name: 'Rin'})).toBeChecked();
});

test('repeats the step until + is released', async () => {
  await renderApp({rows});
  const plusButton = screen.getByRole('button', {name: 'One more photo'});

  await fireEvent(plusButton, 'longPress');
  await advanceTime(80);
  await advanceTime(80);
  await fireEvent(plusButton, 'pressOut');
  await advanceTime(1000);

  expect(screen.getByLabelText('Number of photos')).toHaveDisplayValue('4');
});

test('selects a performer that was added from Log', async () => {
  await renderApp({rows});

  await pressButton('Add a performer');
  await fillField('Name', 'Noa');
  await pressButton('Save');

  expect(screen.getByRole('radio', {name: 'Noa'})).toBeChecked();
});

test('creates and selects a performer from the name typed in the sheet', async () => {
  await renderApp({rows});

  await pressButton('All performers');
  await fillField('Search, or type a new name', ' Noa ');
  await pressButton('Add “Noa”');

  expect(screen.getByRole('radio', {name: 'Noa'})).toBeChecked();
});

test('creates and selects a category from the sheet', async () => {
  await renderApp({rows});

  await pressButton('Category: No category');
  await fillField('Category name', 'Online');
  await pressButton('Add');

  expect(screen.getByRole('button', {name: 'Category: Online'})).toBeOnTheScreen();
});

test('adds the group to the chips of namesakes only', async () => {
  const performers = [
    {...mika, group: 'Lumière'},
    {...rin, group: 'Lumière'},
    {...mika, id: 'mika-2', group: 'Nocturne', sortOrder: 3},
  ];

  await renderApp({rows: {performers}});

  expect(getLabels('radio', /./)).toEqual(['Mika · Lumière', 'Rin', 'Mika · Nocturne']);
});

test('runs no query of a hidden tab on Save', async () => {
  await renderApp({rows});
  await openTab('Stats');
  await openTab('Log');
  const statsSpy = jest.spyOn(StatsService.prototype, 'getPeriodStats');

  await pressButton('Save');

  expect(statsSpy).not.toHaveBeenCalled();
});

test('does not re-render the list while the user types or steps', async () => {
  await renderApp({rows: {...rows, records: [buildRecord({date: '2026-12-01'})]}});
  const getListProps = () => screen.container.queryAll((element) => element.type === 'RCTScrollView')[0].props;
  const initialProps = getListProps();

  await pressButton('One more photo');
  await fillField('Memo (optional)', 'Birthday');

  expect(getListProps()).toBe(initialProps);
});

test('plays a success haptic on Save', async () => {
  await renderApp({rows});
  jest.mocked(notificationAsync).mockClear();

  await pressButton('Save');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
