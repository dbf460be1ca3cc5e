export const reminders = {
  switchLabel: 'Practice reminders',
  today: 'Today',
  tomorrow: 'Tomorrow',
  dayAndTime: '{{day}} at {{time}}',
  next: 'Next reminder: {{when}}',
  off: 'Turn them on, and choose the days and the time.',
  noDays: 'Choose at least one day.',
  notScheduled: 'No reminder is scheduled.',
  time: 'Time',
  timeLabel: 'Reminder time',
  timeHint: 'A regular time builds the habit.',
  preview: 'What you will see',
  permissionDenied:
    'Notifications are off for Solfari, so it cannot remind you. Allow them in Settings, then come back.',
  scheduleFailed: 'The reminders could not be set on this device.',
  message: {
    title: 'Time for piano!',
    body: 'Do the Bear and friends are waiting. A few minutes is enough.',
    channelName: 'Practice reminders',
  },
};
