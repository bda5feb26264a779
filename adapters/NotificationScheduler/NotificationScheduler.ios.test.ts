import * as Notifications from 'expo-notifications';
import {NotificationScheduler} from './NotificationScheduler';

jest.mock('expo-notifications', () => jest.requireActual('@/test/helpers/expoNotificationsMock'));

test('schedules a calendar trigger with a 1-based month and no time zone', async () => {
  const date = new Date(2028, 0, 31, 21, 5);

  await new NotificationScheduler().scheduleNotification({id: 'monthEnd:2028-01', date, title: 'Title', body: 'Body'});

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'monthEnd:2028-01',
    content: {title: 'Title', body: 'Body'},
    trigger: {type: 'calendar', year: 2028, month: 1, day: 31, hour: 21, minute: 5},
  });
});

test('registers no channel', async () => {
  await new NotificationScheduler().registerChannel('Reminders');

  expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
});
