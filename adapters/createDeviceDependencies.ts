import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import type {Dependencies} from '@/types/dependencies/Dependencies';
import {AlertDialogs} from './AlertDialogs/AlertDialogs';
import {DeviceImageExporter} from './DeviceImageExporter/DeviceImageExporter';
import {HttpBackupApi} from './HttpBackupApi/HttpBackupApi';
import {NotificationScheduler} from './NotificationScheduler/NotificationScheduler';
import {openDeviceDatabase} from './openDeviceDatabase/openDeviceDatabase';
import {SecureTokenStore} from './SecureTokenStore/SecureTokenStore';

// With this header, React Native compresses a string body natively. XMLHttpRequest lower-cases the name and iOS looks
// it up case-sensitively, so there the body could stay uncompressed and the server would refuse it.
const UPLOAD_HEADERS = Platform.select({android: {'Content-Encoding': 'gzip'}});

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
