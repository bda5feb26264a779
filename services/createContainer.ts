import type {i18n as I18n} from 'i18next';
import {migrateDatabase} from '@/db/migrateDatabase';
import type {Dependencies} from '@/types/dependencies/Dependencies';
import {createBackupServices, type BackupServices} from './createBackupServices';
import {createLogServices, type LogServices} from './createLogServices';
import {createReminderTexts} from './createReminderTexts';
import {ReminderService} from './ReminderService/ReminderService';
import {SettingsService} from './SettingsService/SettingsService';

/** The services and the device adapters that screens use. */
export interface Container extends LogServices, BackupServices, Pick<Dependencies, 'dialogs' | 'imageExporter'> {
  settingsService: SettingsService;
  reminderService: ReminderService;
}

/** Opens and migrates the database, loads the settings and runs the launch tasks. */
export async function createContainer(dependencies: Dependencies, i18n: I18n): Promise<Container> {
  const {backupApi, tokenStore, scheduler, dialogs, imageExporter} = dependencies;
  const settingsService = new SettingsService(dependencies.settingsStorage);
  const [database] = await Promise.all([dependencies.openDatabase(), settingsService.loadSettings()]);
  await migrateDatabase(database);

  const backupServices = createBackupServices({database, settingsService, backupApi, tokenStore});
  await backupServices.backupLaunchService.runLaunchTasks();
  // After a failure, the files are deleted at the next launch, or by the system with the rest of the cache.
  await Promise.allSettled([imageExporter.deleteCapturedImages()]);

  return {
    ...createLogServices(database),
    ...backupServices,
    settingsService,
    reminderService: new ReminderService(scheduler, settingsService, createReminderTexts(i18n)),
    dialogs,
    imageExporter,
  };
}
