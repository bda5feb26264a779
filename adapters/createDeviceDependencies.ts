import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Dependencies} from '@/types/dependencies/Dependencies';
import {AlertDialogs} from './AlertDialogs/AlertDialogs';
import {DeviceImageExporter} from './DeviceImageExporter/DeviceImageExporter';
import {HttpBackupApi} from './HttpBackupApi/HttpBackupApi';
import {NotificationScheduler} from './NotificationScheduler/NotificationScheduler';
import {openDeviceDatabase} from './openDeviceDatabase/openDeviceDatabase';
import {SecureTokenStore} from './SecureTokenStore/SecureTokenStore';

// React Native compresses a string body natively when the request has this header.
const UPLOAD_HEADERS = {'Content-Encoding': 'gzip'};

export function createDeviceDependencies(apiUrl: string | undefined): Dependencies {
  return {
    openDatabase: openDeviceDatabase,
    settingsStorage: AsyncStorage,
    backupApi: apiUrl ? new HttpBackupApi({baseUrl: apiUrl, uploadHeaders: UPLOAD_HEADERS}) : null,
    tokenStore: new SecureTokenStore(),
    scheduler: new NotificationScheduler(),
    imageExporter: new DeviceImageExporter(),
    dialogs: new AlertDialogs(),
  };
}
