import {screen} from '@testing-library/react-native';
import {buildPerformer, buildRecord} from '../helpers/fixtures';
import {renderApp} from '../helpers/renderApp';
import {
  advanceTime,
  getLabels,
  getRowLabels,
  logPhotos,
  openTab,
  pressButton,
  resumeApp,
  selectOption,
} from '../helpers/userActions';

const rows = {performers: [buildPerformer()]};

test('lists a backdated record under its own month', async () => {
  await renderApp({rows});

  await pressButton(/^Date:/);
  await pressButton('Previous month');
  await pressButton('Monday, November 30, 2026');
  await logPhotos('2');

  expect(screen.getByRole('heading', {name: 'November'})).toBeOnTheScreen();
  expect(getRowLabels()).toEqual(['Mika · 2 photos']);
});

test('returns to today with one press', async () => {
  await renderApp({rows});
  await pressButton(/^Date:/);
  await pressButton('Thursday, December 24, 2026');

  await pressButton('Back to today');

  expect(screen.getByRole('button', {name: 'Date: Today, Dec 27'})).toBeOnTheScreen();
});

test('disables the days after today in the calendar', async () => {
  await renderApp({rows});

  await pressButton(/^Date:/);

  expect(screen.getByRole('button', {name: 'Sunday, December 27, 2026'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Monday, December 28, 2026'})).toBeDisabled();
});

test('marks the days with records in the calendar', async () => {
  await renderApp({rows: {...rows, records: [buildRecord({date: '2026-12-05'})]}});

  await pressButton(/^Date:/);

  expect(getLabels('button', /has records/)).toEqual(['Saturday, December 5, 2026 · has records']);
});

test('starts the calendar on the week start from Settings', async () => {
  await renderApp({rows});
  await openTab('Settings');
  await pressButton(/Week starts on/);
  await selectOption('Monday');

  await openTab('Log');
  await pressButton(/^Date:/);

  const initials = screen.getAllByText(/^[SMTWF]$/, {includeHiddenElements: true});
  expect(initials.map((initial) => initial.props.children).join('')).toBe('MTWTFSS');
});

test('discards a date picked on the previous day when the app resumes', async () => {
  await renderApp({rows, now: new Date(2027, 0, 31, 23, 50)});
  await pressButton(/^Date:/);
  await pressButton('Wednesday, January 20, 2027');

  await resumeApp(new Date(2027, 1, 1, 10, 0));

  expect(screen.getByRole('button', {name: 'Date: Today, Feb 1'})).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'February'})).toBeOnTheScreen();
});

test('logs to the new day after midnight passes in the foreground', async () => {
  const app = await renderApp({rows, now: new Date(2026, 11, 31, 23, 59, 50)});

  await advanceTime(15_000);
  await pressButton('Save');

  expect(app.readRows().records).toMatchObject([{date: '2027-01-01'}]);
});
