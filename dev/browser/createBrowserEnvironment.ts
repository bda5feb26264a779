import './phone.css';
import {HttpBackupApi} from '@/adapters/HttpBackupApi/HttpBackupApi';
import type {TokenStore} from '@/types/dependencies/TokenStore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {del, get, set} from 'idb-keyval';
import type {DevEnvironment, FakeApiPersistence, Overlays} from '../types';
import {BrowserImageExporter} from './BrowserImageExporter';
import {BrowserScheduler} from './BrowserScheduler';
import {loadBrowserDatabase} from './loadBrowserDatabase';
import {patchReactNativeWeb} from './patchReactNativeWeb';

const TOKEN_KEY = 'token';
const FAKE_API_KEY = 'fakeApi';

const tokenStore: TokenStore = {
  getToken: async () => (await get<string>(TOKEN_KEY)) ?? null,
  setToken: (token) => set(TOKEN_KEY, token),
  deleteToken: () => del(TOKEN_KEY),
};

export async function createBrowserEnvironment(
  apiUrl: string | undefined,
  overlays: Overlays,
): Promise<DevEnvironment & FakeApiPersistence> {
  patchReactNativeWeb(overlays);
  const database = await loadBrowserDatabase();
  const scheduler = new BrowserScheduler(overlays.showBanner);
  const imageExporter = new BrowserImageExporter();

  return {
    dependencies: {
      openDatabase: async () => database,
      settingsStorage: AsyncStorage,
      backupApi: apiUrl ? new HttpBackupApi({baseUrl: apiUrl}) : null,
      tokenStore,
      scheduler,
      imageExporter,
      dialogs: {
        requestConfirmation: (request) =>
          new Promise((resolve) => overlays.showDialog({...request, onAnswer: resolve})),
      },
    },
    switches: [
      {label: 'Deny notifications', onChange: (isOn) => (scheduler.permission = isOn ? 'denied' : 'granted')},
      {label: 'Deny exact alarms', onChange: (isOn) => (scheduler.exactAlarmPermission = isOn ? 'denied' : 'granted')},
      {label: 'Deny saving photos', onChange: (isOn) => (imageExporter.isPermissionDenied = isOn)},
      {label: 'Fail image capture', onChange: (isOn) => (imageExporter.isCaptureFailing = isOn)},
    ],
    initialState: await get(FAKE_API_KEY),
    onStateChange: (state) => void set(FAKE_API_KEY, state),
  };
}
