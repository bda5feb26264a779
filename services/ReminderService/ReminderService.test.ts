import {SettingsService} from '@/services/SettingsService/SettingsService';
import {FakeScheduler} from '@/test/helpers/FakeScheduler';
import {MemoryStorage} from '@/test/helpers/MemoryStorage';
import {ReminderService} from './ReminderService';

let scheduler;
let settingsService;
let texts;
let service;

function getReminderSettings() {
  return settingsService.getSettings().reminders;
}

function getScheduledIds() {
  return scheduler.scheduledNotifications.map(({id}) => id);
}

async function enableBothReminders() {
  await service.setReminderEnabled('monthEnd', true);
  await service.setReminderEnabled('monthStart', true);
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2028-01-15T12:00')});
  scheduler = new FakeScheduler();
  settingsService = new SettingsService(new MemoryStorage());
  texts = {
    getChannelName: () => 'Reminders',
    getTitle: (kind, month) => `Title of ${kind} ${month}`,
    getBody: (kind, month) => `Body of ${kind} ${month}`,
  };
  service = new ReminderService(scheduler, settingsService, texts);
});

afterEach(() => jest.useRealTimers());

describe('setReminderEnabled', () => {
  test.each([
    {kind: 'monthEnd', expectedDate: '2028-01-31T21:00'},
    {kind: 'monthStart', expectedDate: '2028-02-01T09:00'},
  ])('schedules the first $kind notification at $expectedDate', async ({kind, expectedDate}) => {
    await service.setReminderEnabled(kind, true);

    expect(scheduler.scheduledNotifications[0]).toEqual({
      id: `${kind}:2028-01`,
      date: new Date(expectedDate),
      title: `Title of ${kind} 2028-01`,
      body: `Body of ${kind} 2028-01`,
    });
  });

  test('schedules 24 distinct notifications for both reminders', async () => {
    await enableBothReminders();

    expect(new Set(getScheduledIds()).size).toBe(24);
  });

  test('stores the toggle and the scheduled ids', async () => {
    await service.setReminderEnabled('monthEnd', true);

    expect(getReminderSettings()).toMatchObject({monthEndEnabled: true, scheduledIds: getScheduledIds()});
  });

  test('cancels only the disabled reminder', async () => {
    await enableBothReminders();

    await service.setReminderEnabled('monthEnd', false);

    expect(getScheduledIds()).toEqual(Array(12).fill(expect.stringMatching(/^monthStart:/)));
  });

  test('registers the channel before it requests the permission', async () => {
    const registerChannel = jest.spyOn(scheduler, 'registerChannel');
    const requestPermission = jest.spyOn(scheduler, 'requestPermission');

    await service.setReminderEnabled('monthEnd', true);

    expect(registerChannel.mock.invocationCallOrder[0]).toBeLessThan(requestPermission.mock.invocationCallOrder[0]);
  });

  test('leaves the reminder disabled when the permission is refused', async () => {
    scheduler.permissionAfterPrompt = 'denied';

    await service.setReminderEnabled('monthEnd', true);

    expect(getReminderSettings().monthEndEnabled).toBe(false);
    expect(getScheduledIds()).toEqual([]);
  });

  test('does not prompt when disabling', async () => {
    await service.setReminderEnabled('monthEnd', false);

    expect(scheduler.promptCount).toBe(0);
  });

  test.each([
    {values: [true, false, true], expectedCount: 12},
    {values: [true, false, true, false], expectedCount: 0},
    {values: [true, true, true], expectedCount: 12},
  ])('leaves $expectedCount notifications after concurrent calls with $values', async ({values, expectedCount}) => {
    await Promise.all(values.map((isEnabled) => service.setReminderEnabled('monthEnd', isEnabled)));

    expect(getScheduledIds()).toHaveLength(expectedCount);
  });
});

describe('setReminderTime', () => {
  test('reschedules an enabled reminder at the new time', async () => {
    await service.setReminderEnabled('monthEnd', true);

    await service.setReminderTime('monthEnd', '18:30');

    expect(scheduler.scheduledNotifications[0].date).toEqual(new Date('2028-01-31T18:30'));
  });

  test('stores the time of a disabled reminder without scheduling it', async () => {
    await service.setReminderTime('monthStart', '07:15');

    expect(getReminderSettings().monthStartTime).toBe('07:15');
    expect(getScheduledIds()).toEqual([]);
  });

  test('rejects an invalid time and keeps the notifications', async () => {
    await service.setReminderEnabled('monthEnd', true);

    await expect(service.setReminderTime('monthEnd', '25:00')).rejects.toThrow('monthEndTime');

    expect(getScheduledIds()).toHaveLength(12);
  });
});

describe('rescheduleReminders', () => {
  beforeEach(enableBothReminders);

  test('is idempotent under concurrent calls', async () => {
    const expectedNotifications = [...scheduler.scheduledNotifications];

    await Promise.all([service.rescheduleReminders(), service.rescheduleReminders()]);

    expect(scheduler.scheduledNotifications).toEqual(expectedNotifications);
  });

  test('covers the 12 months after the current time', async () => {
    jest.setSystemTime(new Date('2028-06-10T12:00'));

    await service.rescheduleReminders();

    expect(getScheduledIds().at(0)).toBe('monthEnd:2028-06');
    expect(getScheduledIds().at(-1)).toBe('monthStart:2029-05');
  });

  test('applies a change of language', async () => {
    texts.getChannelName = () => 'リマインダー';
    texts.getTitle = () => '今月のまとめ';

    await service.rescheduleReminders();

    expect(scheduler.channelName).toBe('リマインダー');
    expect(scheduler.scheduledNotifications[0].title).toBe('今月のまとめ');
  });

  test('never requests the permission', async () => {
    scheduler.permission = 'undetermined';
    const requestPermission = jest.spyOn(scheduler, 'requestPermission');

    await service.rescheduleReminders();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test.each(['denied', 'undetermined'])(
    'disables both reminders when the permission becomes %s',
    async (permission) => {
      scheduler.permission = permission;

      await service.rescheduleReminders();

      expect(getReminderSettings()).toMatchObject({monthEndEnabled: false, monthStartEnabled: false, scheduledIds: []});
      expect(getScheduledIds()).toEqual([]);
    },
  );

  test('cancels every notification after the settings are reset', async () => {
    await settingsService.resetSettings();

    await service.rescheduleReminders();

    expect(getScheduledIds()).toEqual([]);
  });

  test('restores every notification after a failed call', async () => {
    jest.spyOn(scheduler, 'scheduleNotification').mockRejectedValueOnce(new Error('scheduling failed'));
    await expect(service.rescheduleReminders()).rejects.toThrow('scheduling failed');

    await service.rescheduleReminders();

    expect(getScheduledIds()).toHaveLength(24);
  });
});

describe('areNotificationsBlocked', () => {
  test.each([
    {permission: 'undetermined', expected: false},
    {permission: 'granted', expected: false},
    {permission: 'denied', expected: true},
  ])('is $expected at launch when the permission is $permission', async ({permission, expected}) => {
    scheduler.permission = permission;

    await service.rescheduleReminders();

    expect(await service.getStatus()).toMatchObject({areNotificationsBlocked: expected});
  });

  test.each(['denied', 'undetermined'])('is true after a refusal that leaves the permission %s', async (permission) => {
    scheduler.permissionAfterPrompt = permission;

    await service.setReminderEnabled('monthEnd', true);

    expect(await service.getStatus()).toMatchObject({areNotificationsBlocked: true});
  });

  test.each(['denied', 'undetermined'])('is true after a revocation that leaves it %s', async (permission) => {
    await service.setReminderEnabled('monthEnd', true);
    scheduler.permission = permission;

    await service.rescheduleReminders();

    expect(await service.getStatus()).toMatchObject({areNotificationsBlocked: true});
  });

  test('is false once a refused permission is granted', async () => {
    scheduler.permissionAfterPrompt = 'denied';
    await service.setReminderEnabled('monthEnd', true);

    scheduler.permission = 'granted';

    expect(await service.getStatus()).toMatchObject({areNotificationsBlocked: false});
  });
});

describe('exact alarms', () => {
  test.each([
    {permission: 'denied', isEnabled: true, expected: true},
    {permission: 'denied', isEnabled: false, expected: false},
    {permission: 'granted', isEnabled: true, expected: false},
    {permission: 'unavailable', isEnabled: true, expected: false},
  ])(
    'canRequestExactAlarm is $expected for $permission, enabled: $isEnabled',
    async ({permission, isEnabled, expected}) => {
      scheduler.exactAlarmPermission = permission;

      await service.setReminderEnabled('monthEnd', isEnabled);

      expect(await service.getStatus()).toMatchObject({canRequestExactAlarm: expected});
    },
  );

  test('requestExactAlarmPermission schedules the notifications again', async () => {
    scheduler.exactAlarmPermission = 'denied';
    await service.setReminderEnabled('monthEnd', true);
    const scheduleNotification = jest.spyOn(scheduler, 'scheduleNotification');

    await service.requestExactAlarmPermission();

    expect(scheduler.exactAlarmPermission).toBe('granted');
    expect(scheduleNotification).toHaveBeenCalledTimes(12);
  });
});

describe('addTapListener', () => {
  test.each(['monthEnd', 'monthStart'])('reports January for a %s reminder tapped on February 1', async (kind) => {
    const listener = jest.fn();
    service.addTapListener(listener);
    await service.setReminderEnabled(kind, true);
    jest.setSystemTime(new Date('2028-02-01T10:00'));

    scheduler.tapNotification(scheduler.getDueNotifications().at(-1).id);

    expect(listener.mock.calls).toEqual([[{kind, month: '2028-01'}]]);
  });

  test('reports a cold-start tap', () => {
    const listener = jest.fn();
    scheduler.tapNotification('monthStart:2027-12');

    service.addTapListener(listener);

    expect(listener.mock.calls).toEqual([[{kind: 'monthStart', month: '2027-12'}]]);
  });

  test.each(['', 'monthEnd', 'weekEnd:2028-01', 'monthEnd:2028-13', 'monthEnd:2028-01:1'])(
    'ignores the id %p',
    (id) => {
      const listener = jest.fn();
      service.addTapListener(listener);

      scheduler.tapNotification(id);

      expect(listener).not.toHaveBeenCalled();
    },
  );
});

test.each([
  ['denied', '2028-01-31T21:10', 'monthEnd:2028-01'],
  ['denied', '2028-01-31T22:10', 'monthEnd:2028-02'],
  ['granted', '2028-01-31T21:10', 'monthEnd:2028-02'],
])(
  'with exact alarms %s, rescheduling at %s leaves %s as the first notification',
  async (permission, now, expectedId) => {
    scheduler.exactAlarmPermission = permission;
    await service.setReminderEnabled('monthEnd', true);
    jest.setSystemTime(new Date(now));

    await service.rescheduleReminders();

    expect(getScheduledIds()[0]).toBe(expectedId);
  },
);
