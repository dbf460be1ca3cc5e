export const faults = {
  crashTitle: 'Oops! Let’s start again',
  crashBody: 'Something went wrong. Stars and stickers are safe.',
  newerDataTitle: 'Please update Solfari',
  newerDataBody:
    'The progress on this device was saved by a newer version. It is untouched, and opens again after the update.',
  unsaved: 'Not saved yet. Ask a grown-up to free some storage.',
  soundFailed: 'Sound could not be played.',
  unreadable_one:
    '{{count}} saved item could not be read and was set aside. Everything else is safe.',
  unreadable_other:
    '{{count}} saved items could not be read and were set aside. Everything else is safe.',
};
