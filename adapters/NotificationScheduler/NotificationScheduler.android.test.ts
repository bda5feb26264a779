import * as Notifications from 'expo-notifications';
import {NotificationScheduler} from './NotificationScheduler';

jest.mock('expo-notifications', () => jest.requireActual('@/test/helpers/expoNotificationsMock'));

test('schedules a date trigger on the reminders channel', async () => {
  const date = new Date(2028, 1, 1, 9, 0);

  await new NotificationScheduler().scheduleNotification({
    id: 'monthStart:2028-01',
    date,
    title: 'Title',
    body: 'Body',
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'monthStart:2028-01',
    content: {title: 'Title', body: 'Body'},
    trigger: {type: 'date', date, channelId: 'reminders'},
  });
});

test('registers a high-importance channel with the given name', async () => {
  await new NotificationScheduler().registerChannel('リマインダー');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'リマインダー',
    importance: Notifications.AndroidImportance.HIGH,
  });
});

test.each([
  {importance: 'NONE', expected: 'denied'},
  {importance: 'LOW', expected: 'granted'},
])('getPermission returns $expected when the channel importance is $importance', async ({importance, expected}) => {
  Notifications.getPermissionsAsync.mockResolvedValue({status: 'granted'});
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance[importance],
  });

  expect(await new NotificationScheduler().getPermission()).toBe(expected);
  expect(Notifications.getNotificationChannelAsync).toHaveBeenLastCalledWith('reminders');
});
