import * as Notifications from 'expo-notifications';
import {NotificationScheduler} from './NotificationScheduler';

jest.mock('expo-notifications', () => jest.requireActual('@/test/helpers/expoNotificationsMock'));

afterEach(() => jest.resetAllMocks());

describe('permissions', () => {
  test.each([
    {response: {status: 'granted', canAskAgain: true}, expected: 'granted'},
    {response: {status: 'undetermined', canAskAgain: true}, expected: 'undetermined'},
    {response: {status: 'denied', canAskAgain: true}, expected: 'undetermined'},
    {response: {status: 'denied', canAskAgain: false}, expected: 'denied'},
  ])('getPermission returns $expected for $response', async ({response, expected}) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await new NotificationScheduler().getPermission()).toBe(expected);
  });

  test('requestPermission requests alerts and sounds', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({status: 'granted'});

    const permission = await new NotificationScheduler().requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({ios: {allowAlert: true, allowSound: true}});
    expect(permission).toBe('granted');
  });

  test.each([
    {response: {granted: true, canAskAgain: true}, expected: 'granted'},
    {response: {granted: false, canAskAgain: true}, expected: 'denied'},
    {response: {granted: false, canAskAgain: false}, expected: 'unavailable'},
  ])('getExactAlarmPermission returns $expected for $response', async ({response, expected}) => {
    Notifications.getExactAlarmPermissionsAsync.mockResolvedValue(response);

    expect(await new NotificationScheduler().getExactAlarmPermission()).toBe(expected);
  });

  test('requestExactAlarmPermission opens the system settings', async () => {
    await new NotificationScheduler().requestExactAlarmPermission();

    expect(Notifications.requestExactAlarmPermissionsAsync).toHaveBeenCalledWith();
  });
});

test('cancelAllNotifications cancels the scheduled notifications', async () => {
  await new NotificationScheduler().cancelAllNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledWith();
});

describe('addTapListener', () => {
  const RESPONSE = {notification: {date: 1_000, request: {identifier: 'monthEnd:2028-01'}}};
  const listener = jest.fn();
  let eventListeners;

  function storeResponse(response) {
    Notifications.getLastNotificationResponse.mockReturnValue(response);
  }

  function emitResponse(response) {
    eventListeners.forEach((eventListener) => eventListener(response));
  }

  beforeEach(() => {
    eventListeners = new Set();
    Notifications.addNotificationResponseReceivedListener.mockImplementation((eventListener) => {
      eventListeners.add(eventListener);
      return {remove: () => eventListeners.delete(eventListener)};
    });
    Notifications.clearLastNotificationResponse.mockImplementation(() => storeResponse(null));
  });

  test('reports a tap while the app runs', () => {
    new NotificationScheduler().addTapListener(listener);

    emitResponse(RESPONSE);

    expect(listener.mock.calls).toEqual([['monthEnd:2028-01']]);
  });

  test('reports the cold-start tap', () => {
    storeResponse(RESPONSE);

    new NotificationScheduler().addTapListener(listener);

    expect(listener.mock.calls).toEqual([['monthEnd:2028-01']]);
  });

  test('reports the cold-start tap once when it also arrives as an event', () => {
    storeResponse(RESPONSE);
    new NotificationScheduler().addTapListener(listener);

    emitResponse(RESPONSE);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not report the cold-start tap to a later listener', () => {
    storeResponse(RESPONSE);
    new NotificationScheduler().addTapListener(jest.fn());

    new NotificationScheduler().addTapListener(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a tap on a second delivery of the same identifier', () => {
    new NotificationScheduler().addTapListener(listener);

    emitResponse(RESPONSE);
    emitResponse({notification: {...RESPONSE.notification, date: 2_000}});

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('stops reporting after the listener is removed', () => {
    const removeListener = new NotificationScheduler().addTapListener(listener);

    removeListener();
    emitResponse(RESPONSE);

    expect(listener).not.toHaveBeenCalled();
  });
});
