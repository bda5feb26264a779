import {fireEvent, screen} from '@testing-library/react-native';
import {buildPerformer, buildRecord} from '../helpers/fixtures';
import {renderApp} from '../helpers/renderApp';
import {
  advanceTime,
  fillField,
  getLabels,
  getRowLabels,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../helpers/userActions';

const mika = buildPerformer();
const aya = buildPerformer({id: 'aya', name: 'Aya', sortOrder: 2});
const mikaRecord = buildRecord({date: '2026-12-05', count: 3});

async function openPerformers(performers = [mika, aya], records = [mikaRecord]) {
  const app = await renderApp({rows: {performers, records}});
  await openTab('Performers');
  return app;
}

async function archiveInPlaceOfDeleting() {
  const app = await openPerformers();
  await pressButton('Mika · 3 photos');
  await pressButton('Edit');
  await pressButton('Delete performer');
  await app.dialogs.pressButton('Archive');
  await pressButton('Back');
}

test('hides a performer from the chips after Delete offered Archive', async () => {
  await archiveInPlaceOfDeleting();

  await openTab('Log');

  expect(getLabels('radio', /./)).toEqual(['Aya']);
});

test('keeps a performer in Stats after Delete offered Archive', async () => {
  await archiveInPlaceOfDeleting();

  await openTab('Stats');

  expect(getRowLabels()).toEqual(['Rank 1 · Mika · 3 photos · 100.0%']);
});

test('deletes a performer without records', async () => {
  const app = await openPerformers();
  await pressButton('Aya · 0 photos');
  await pressButton('Edit');

  await pressButton('Delete performer');
  await app.dialogs.pressButton('Delete');

  expect(getRowLabels()).toEqual(['Mika · 3 photos']);
});

test.each([
  [' \u3000 ', 'Enter a name'],
  ['a'.repeat(41), 'Use 40 characters or fewer'],
])('rejects the name "%s" with a message', async (name, expectedMessage) => {
  await openPerformers();
  await pressButton('Add a performer');

  await fillField('Name', name);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('asks before adding the same name and group again', async () => {
  const app = await openPerformers();
  await pressButton('Add a performer');

  await fillField('Name', 'ＭＩＫＡ');
  await pressButton('Save');

  expect(app.dialogs.openRequest.title).toBe('You already have Mika');
  expect(app.readRows().performers).toHaveLength(2);
});

test('narrows the list to the search text', async () => {
  await openPerformers();

  await fillField('Search name or group', 'MIKA');

  expect(getRowLabels()).toEqual(['Mika · 3 photos']);
});

test('moves a performer through the accessibility action', async () => {
  await openPerformers();

  await fireEvent(screen.getByLabelText('Mika · 3 photos'), 'accessibilityAction', {
    nativeEvent: {actionName: 'moveDown'},
  });
  await advanceTime();

  expect(getRowLabels()).toEqual(['Aya · 0 photos', 'Mika · 3 photos']);
});

test('remembers the sort choice after a restart', async () => {
  const app = await openPerformers();
  await selectOption('Name');

  await app.restartApp();
  await openTab('Performers');

  expect(getRowLabels()).toEqual(['Aya · 0 photos', 'Mika · 3 photos']);
});

test('combines a duplicate from Performer Edit', async () => {
  const duplicate = buildPerformer({id: 'mika-2', createdAt: '2026-06-01T00:00:00.000Z'});
  const app = await openPerformers(
    [mika, duplicate],
    [mikaRecord, buildRecord({id: 'record-2', performerId: 'mika-2'})],
  );
  await pressButton('Mika · 1 photo');
  await pressButton('Edit');

  await pressButton('Combine them');
  await app.dialogs.pressButton('Combine');
  await pressButton('Back');

  expect(getRowLabels()).toEqual(['Mika · 4 photos']);
});

test('lists archived performers in a section at the end', async () => {
  await openPerformers([{...mika, archived: true}, aya]);

  expect(screen.getByRole('heading', {name: 'Archived'})).toBeOnTheScreen();
  expect(getRowLabels()).toEqual(['Aya · 0 photos', 'Mika · 3 photos']);
});

test('returns an unarchived performer to the chips', async () => {
  await openPerformers([{...mika, archived: true}, aya]);
  await pressButton('Mika · 3 photos');
  await pressButton('Edit');

  await toggleSwitch('Archived');
  await pressButton('Save');
  await pressButton('Back');
  await openTab('Log');

  expect(getLabels('radio', /./)).toEqual(['Mika', 'Aya']);
});
