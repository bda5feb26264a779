export const settings = {
  title: 'Settings',
  general: 'General',
  weekStart: 'Week starts on',
  weekdays: {
    sun: 'Sunday',
    mon: 'Monday',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Your records stay on this phone, and your backup stays in your account.',
    done: 'Signed out',
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message: 'The account {{email}} and its backup will be deleted for good. The records on this phone stay.',
    done: 'Account deleted',
  },
  deleteAllData: {
    label: 'Delete all data',
    title: 'Delete everything on this phone?',
    message:
      'All records, performers, categories, reminders and settings on this phone will be deleted, and you’ll be signed out. A backup in your account is not deleted.',
    done: 'All data deleted',
  },
} as const;
