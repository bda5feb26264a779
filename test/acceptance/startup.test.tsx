import {screen} from '@testing-library/react-native';
import {useLocales} from 'expo-localization';
import {createTestDatabase} from '../helpers/createTestDatabase';
import {buildPerformer, buildRecord} from '../helpers/fixtures';
import {renderApp} from '../helpers/renderApp';
import {getRowLabels, openTab, pressButton} from '../helpers/userActions';

jest.mock('expo-localization', () => ({useLocales: jest.fn()}));

const rows = {performers: [buildPerformer()], records: [buildRecord({date: '2026-12-05', count: 3})]};

beforeEach(() => {
  jest.useRealTimers();
  jest.mocked(useLocales).mockReturnValue([{languageCode: 'en'}]);
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

test('opens the stored records on Retry after a failed migration', async () => {
  const database = await createTestDatabase(rows);
  jest.spyOn(database.dialect, 'migrate').mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
  await renderApp({openDatabase: async () => database});

  await pressButton('Retry');

  expect(getRowLabels()).toEqual(['Mika · 3 photos']);
});

test('shows the error screen when a read fails during render', async () => {
  const {database} = await renderApp({rows});
  jest.spyOn(database, 'select').mockImplementation(() => {
    throw new Error('disk I/O error');
  });

  await openTab('Stats');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('uses the first supported language of the device', async () => {
  jest.mocked(useLocales).mockReturnValue([{languageCode: 'ko'}, {languageCode: 'ja'}]);

  await renderApp({rows});

  expect(screen.getByRole('heading', {name: '12月5日（土）'})).toBeOnTheScreen();
});
