jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => true,
  requireNativeModule: () => ({addListener: jest.fn()}),
}));

// In Expo Go on Android, each push function of expo-notifications throws, so none may run at import.
test('loads in Expo Go', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  const {NotificationScheduler} = jest.requireActual('./NotificationScheduler');

  expect(() => new NotificationScheduler()).not.toThrow();
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('Local notifications remain available'));
});
