import {openDatabaseAsync} from 'expo-sqlite';
import {openDeviceDatabase} from './openDeviceDatabase';

jest.mock('expo-sqlite', () => ({openDatabaseAsync: jest.fn()}));

test('opens nanmai.db in WAL mode', async () => {
  const execAsync = jest.fn();
  jest.mocked(openDatabaseAsync).mockResolvedValue({execAsync});

  await openDeviceDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('nanmai.db');
  expect(execAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});
