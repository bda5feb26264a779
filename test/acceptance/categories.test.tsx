import {screen} from '@testing-library/react-native';
import {buildCategory, buildPerformer, buildRecord} from '../helpers/fixtures';
import {renderApp} from '../helpers/renderApp';
import {fillField, getRowLabels, openTab, pressButton} from '../helpers/userActions';

async function openCategories() {
  const records = [
    buildRecord({date: '2026-12-05', categoryId: 'live'}),
    buildRecord({id: 'record-2', categoryId: 'live'}),
  ];
  const app = await renderApp({rows: {performers: [buildPerformer()], categories: [buildCategory()], records}});
  await openTab('Settings');
  await pressButton(/Categories/);
  return app;
}

test('shows a renamed category on its records', async () => {
  await openCategories();

  await pressButton(/^Live/);
  await fillField('Category name', 'Concert');
  await pressButton('Save');
  await pressButton('Back');
  await openTab('Log');

  expect(getRowLabels()).toEqual(['Mika · 1 photo · Concert']);
});

test('rejects a name that equals another after normalization', async () => {
  await openCategories();

  await pressButton('New category');
  await fillField('Category name', ' ｌｉｖｅ ');
  await pressButton('Add');

  expect(screen.getByRole('alert')).toHaveTextContent('You already have a category with this name');
});

test('states how many records lose a category before deleting it', async () => {
  const app = await openCategories();

  await pressButton('Delete Live');

  expect(app.dialogs.openRequest.message).toBe('2 records will have no category. Their photos still count.');
});

test('asks before closing the sheet with a typed name', async () => {
  const app = await openCategories();
  await pressButton('New category');
  await fillField('Category name', 'Online');

  await pressButton('Cancel');

  expect(app.dialogs.openRequest.title).toBe('Discard your changes?');
});

test('keeps the records of a deleted category', async () => {
  const app = await openCategories();

  await pressButton('Delete Live');
  await app.dialogs.pressButton('Delete');
  await pressButton('Back');
  await openTab('Log');

  expect(getRowLabels()).toEqual(['Mika · 1 photo']);
});
