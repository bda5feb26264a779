export const reminders = {
  title: 'Reminders',
  monthEnd: {
    label: 'Month end',
    description: 'On the last day of every month',
    notificationTitle: 'It’s the last day of {{month}}',
    notificationBody: 'Any photos left to log? Add them and see your total.',
  },
  monthStart: {
    label: 'Month start',
    description: 'On the 1st of every month',
    notificationTitle: 'How many in {{month}}?',
    notificationBody: 'Look back on your month and make a recap image.',
  },
  timeLabel: '{{label}} time: {{time}}',
  hour: 'Hour',
  minute: 'Minute',
  setTime: 'Set time',
  blocked: 'Notifications are off for Nanmai. Allow them in system settings to get reminders.',
  failed: 'Couldn’t update your reminders. Please try again.',
  exactAlarm: {
    title: 'Remind me on time',
    message: 'Reminders can be up to an hour late.',
    action: 'Allow',
  },
} as const;
