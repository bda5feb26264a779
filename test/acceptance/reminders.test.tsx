import {act, fireEvent, screen} from '@testing-library/react-native';
import {FakeScheduler} from '../helpers/FakeScheduler';
import {buildPerformer, buildRecord} from '../helpers/fixtures';
import {renderApp} from '../helpers/renderApp';
import {advanceTime, getRowLabels, openTab, pressButton, resumeApp, toggleSwitch} from '../helpers/userActions';

const rows = {performers: [buildPerformer()], records: [buildRecord({date: '2026-12-05', count: 3})]};

async function enableMonthEndReminder(scheduler = new FakeScheduler()) {
  const app = await renderApp({rows, scheduler});
  await openTab('Settings');
  await toggleSwitch('Month end');
  return app;
}

async function launchFromNotification(notificationId: string) {
  const scheduler = new FakeScheduler();
  scheduler.tapNotification(notificationId);
  await renderApp({rows, scheduler, now: new Date(2027, 0, 1, 10, 0)});
}

test.each([
  ['20:59', []],
  ['21:00', ['It’s the last day of December']],
])('at %s on the last day, has delivered %j', async (time, expectedTitles) => {
  const {scheduler} = await enableMonthEndReminder();

  jest.setSystemTime(new Date(`2026-12-31T${time}`));

  expect(scheduler.getDueNotifications().map((notification) => notification.title)).toEqual(expectedTitles);
});

test('opens the current month in Stats on a tap of the month-end reminder', async () => {
  const {scheduler} = await enableMonthEndReminder();
  await openTab('Stats');
  await pressButton('Previous month');
  await openTab('Log');
  jest.setSystemTime(new Date('2026-12-31T21:00'));
  const [notification] = scheduler.getDueNotifications();

  await act(async () => scheduler.tapNotification(notification.id));
  await advanceTime();

  expect(getRowLabels()).toEqual(['Rank 1 · Mika · 3 photos · 100.0%']);
});

test('opens the month that the reminder was about from a cold start in the next month', async () => {
  await launchFromNotification('monthEnd:2026-12');

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

test('opens Stats from a tap while another screen covers the tabs', async () => {
  const {scheduler} = await renderApp({rows});
  await pressButton('Mika · 3 photos');

  await act(async () => scheduler.tapNotification('monthEnd:2026-11'));
  await advanceTime();

  expect(screen.getByText('November 2026')).toBeOnTheScreen();
});

test('opens the builder from the suggestion of a month-start reminder', async () => {
  await launchFromNotification('monthStart:2026-12');

  await pressButton('Make a recap image');

  expect(screen.getByLabelText('Preview: My month in photos. Mika')).toBeOnTheScreen();
});

test('hides the suggestion on Dismiss', async () => {
  await launchFromNotification('monthStart:2026-12');

  await pressButton('Dismiss');

  expect(screen.queryByText('Make a recap image')).not.toBeOnTheScreen();
});

test('requests no permission before a reminder is turned on', async () => {
  const {scheduler} = await renderApp();

  await openTab('Settings');

  expect(scheduler.promptCount).toBe(0);
});

test('turns the toggle off and points to the system settings when the permission is denied', async () => {
  await enableMonthEndReminder(Object.assign(new FakeScheduler(), {permissionAfterPrompt: 'denied'}));

  expect(screen.getByRole('switch', {name: 'Month end'})).not.toBeChecked();
  expect(screen.getByRole('button', {name: 'Open system settings'})).toBeOnTheScreen();
});

test('notices a revoked permission on return to the foreground', async () => {
  const {scheduler} = await enableMonthEndReminder();

  scheduler.permission = 'denied';
  await resumeApp();

  expect(screen.getByRole('switch', {name: 'Month end'})).not.toBeChecked();
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
});

test('reschedules to the time selected on the wheels', async () => {
  const {scheduler} = await enableMonthEndReminder();

  await pressButton('Month end time: 21:00');
  await fireEvent(screen.getByLabelText('Hour'), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});
  await fireEvent(screen.getByLabelText('Minute'), 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});
  await pressButton('Set time');

  expect(scheduler.scheduledNotifications[0].date).toEqual(new Date(2026, 11, 31, 22, 59));
});

test('cancels the reminders on Delete all data', async () => {
  const {scheduler, dialogs} = await enableMonthEndReminder();

  await pressButton('Delete all data');
  await dialogs.pressButton('Delete');

  expect(scheduler.scheduledNotifications).toEqual([]);
});

test('requests the exact-alarm permission from its row', async () => {
  const {scheduler} = await enableMonthEndReminder(
    Object.assign(new FakeScheduler(), {exactAlarmPermission: 'denied'}),
  );

  await pressButton(/^Remind me on time/);

  expect(scheduler.exactAlarmPermission).toBe('granted');
});
