import {screen} from '@testing-library/react-native';
import {buildPerformer, buildRecord} from '../helpers/fixtures';
import {renderApp} from '../helpers/renderApp';
import {fillField, getRowLabels, logPhotos, pressButton, selectOption} from '../helpers/userActions';

async function openRecordOfArchivedPerformer() {
  const performers = [buildPerformer({archived: true}), buildPerformer({id: 'rin', name: 'Rin'})];
  const app = await renderApp({rows: {performers, records: [buildRecord({date: '2026-12-05', count: 3})]}});
  await pressButton('Mika · 3 photos');
  return app;
}

test('updates a record whose performer is archived', async () => {
  await openRecordOfArchivedPerformer();

  await logPhotos('5');

  expect(getRowLabels()).toEqual(['Mika · 5 photos']);
});

test('names the record before deleting it', async () => {
  const app = await openRecordOfArchivedPerformer();

  await pressButton('Delete record');

  expect(app.dialogs.openRequest.message).toBe(
    '3 photos with Mika on Dec 5, 2026 will be removed from your log and stats.',
  );
});

test('returns to the list without the record after a confirmed deletion', async () => {
  const app = await openRecordOfArchivedPerformer();

  await pressButton('Delete record');
  await app.dialogs.pressButton('Delete');

  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
});

test('keeps unsaved edits when the discard dialog is canceled', async () => {
  const app = await openRecordOfArchivedPerformer();
  await fillField('Number of photos', '9');

  await pressButton('Back');
  await app.dialogs.pressButton('Keep editing');

  expect(screen.getByLabelText('Number of photos')).toHaveDisplayValue('9');
});

test('leaves the record unchanged when the edits are discarded', async () => {
  const app = await openRecordOfArchivedPerformer();
  await fillField('Number of photos', '9');

  await pressButton('Back');
  await app.dialogs.pressButton('Discard');

  expect(getRowLabels()).toEqual(['Mika · 3 photos']);
});

test('moves a record to another date and performer', async () => {
  const app = await openRecordOfArchivedPerformer();

  await selectOption('Rin');
  await pressButton(/^Date:/);
  await pressButton('Thursday, December 24, 2026');
  await pressButton('Save');

  expect(app.readRows().records).toMatchObject([{date: '2026-12-24', performerId: 'rin', count: 3}]);
});

test('keeps offering the archived performer after another is selected', async () => {
  await openRecordOfArchivedPerformer();

  await selectOption('Rin');

  expect(screen.getByRole('radio', {name: 'Mika'})).not.toBeChecked();
});
