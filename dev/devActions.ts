import type {Snapshot} from '@/contract/snapshot';
import {BackupStateStore} from '@/services/BackupStateStore/BackupStateStore';
import {createReminderTexts} from '@/services/createReminderTexts';
import {toNotificationId, type ReminderKind} from '@/services/ReminderService/reminder';
import {SettingsService} from '@/services/SettingsService/SettingsService';
import {SnapshotStore} from '@/services/SnapshotStore/SnapshotStore';
import type {Dependencies} from '@/types/dependencies/Dependencies';
import {getToday} from '@/utils/date/localDate';
import {shiftMonth, toYearMonth} from '@/utils/date/yearMonth';
import {createI18n, selectLanguage} from '@/utils/i18n/createI18n';
import {addSeconds} from 'date-fns/addSeconds';
import {getLocales} from 'expo-localization';

const REMINDER_DELAY_SECONDS = 2;

export async function loadSnapshot({openDatabase}: Dependencies, snapshot: Snapshot): Promise<void> {
  const database = await openDatabase();
  const store = new SnapshotStore(database);
  database.transaction(() => store.replaceRows(store.readRows(), snapshot));
}

/** Leaves the fake API's accounts and backups, as a reinstall leaves the server's. */
export async function resetInstall({openDatabase, settingsStorage, tokenStore}: Dependencies): Promise<void> {
  const database = await openDatabase();
  database.transaction(() => {
    new SnapshotStore(database).deleteAllRows();
    new BackupStateStore(database).resetState();
  });
  await new SettingsService(settingsStorage).resetSettings();
  await tokenStore.deleteToken();
}

/** Delivers this month's reminder of `kind` now. */
export async function fireReminder({scheduler}: Dependencies, kind: ReminderKind): Promise<void> {
  const month = shiftMonth(toYearMonth(getToday()), kind === 'monthStart' ? -1 : 0);
  const texts = createReminderTexts(createI18n(selectLanguage(getLocales().map((locale) => locale.languageCode))));
  await scheduler.requestPermission();
  await scheduler.scheduleNotification({
    id: toNotificationId({kind, month}),
    date: addSeconds(new Date(), REMINDER_DELAY_SECONDS),
    title: texts.getTitle(kind, month),
    body: texts.getBody(kind, month),
  });
}
