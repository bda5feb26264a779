// Replaces expo-notifications, which does not load under jest-expo/android: the preset lacks its channel modules.
export const AndroidImportance = {NONE: 2, LOW: 4, HIGH: 6};
export const PermissionStatus = {GRANTED: 'granted'};
export const SchedulableTriggerInputTypes = {CALENDAR: 'calendar', DATE: 'date'};

export const addNotificationResponseReceivedListener = jest.fn();
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const getExactAlarmPermissionsAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestExactAlarmPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
