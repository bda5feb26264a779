import {Platform} from 'react-native';
import {FakeBackupApi} from './FakeBackupApi/FakeBackupApi';
import {createTypicalSnapshot} from './sampleData/sampleSnapshots';
import type {DevEnvironment, FakeApiPersistence, Overlays} from './types';

/** Its backup holds the sample data. */
export const TEST_LOGIN_EMAIL = 'fan@example.com';

async function createPlatformEnvironment(
  apiUrl: string | undefined,
  overlays: Overlays,
): Promise<DevEnvironment & FakeApiPersistence> {
  if (Platform.OS === 'web') {
    const {createBrowserEnvironment} = await import('./browser/createBrowserEnvironment');
    return createBrowserEnvironment(apiUrl, overlays);
  }
  // Some native modules throw when a browser imports them.
  const {createDeviceDependencies} = await import('@/adapters/createDeviceDependencies');
  return {dependencies: createDeviceDependencies(apiUrl), switches: []};
}

export async function createDevEnvironment(overlays: Overlays): Promise<DevEnvironment> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const {dependencies, switches, ...persistence} = await createPlatformEnvironment(apiUrl, overlays);
  if (apiUrl) {
    return {dependencies, switches};
  }

  const backupApi = new FakeBackupApi({
    ...persistence,
    onCodeIssued: (email, code) =>
      overlays.showBanner({title: `Email to ${email}`, body: `Your sign-in code is ${code}`}),
  });
  if (!persistence.initialState) {
    backupApi.seedBackup(TEST_LOGIN_EMAIL, createTypicalSnapshot());
  }
  return {
    dependencies: {...dependencies, backupApi},
    switches: [
      {label: 'API: offline', onChange: (isOn) => (backupApi.switches.offline = isOn)},
      {label: 'API: slow', onChange: (isOn) => (backupApi.switches.slow = isOn)},
      {label: 'API: 401', onChange: (isOn) => (backupApi.switches.unauthorized = isOn)},
      {label: 'API: 500', onChange: (isOn) => (backupApi.switches.serverError = isOn)},
      ...switches,
    ],
  };
}
