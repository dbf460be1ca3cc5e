export const profiles = {
  title: 'Profiles',
  edit: 'Edit {{name}}',
  bornIn: 'Born in {{year}}',
  lessonsPassed_one: '{{count}} lesson passed',
  lessonsPassed_other: '{{count}} lessons passed',
  add: 'Add a child',
  limit:
    'A family can have up to {{count}} profiles. Delete one to add another.',
  localOnly:
    'Profiles and progress stay on this device. There is no account and no cloud backup.',
  newTitle: 'New profile',
  editTitle: 'Edit profile',
  name: 'Child’s name',
  birthYear: 'Birth year (optional)',
  avatar: 'Animal',
  avatarHint: 'Your child finds their profile by this animal.',
  avatarTaken:
    '{{name}} already has this animal. A different one is easier to tell apart.',
  save: 'Save',
  nameErrors: {
    empty: 'Enter a name.',
    tooLong: 'Use {{maxLength}} characters or fewer.',
  },
  birthYearError: 'Enter a year from {{earliestYear}} to {{currentYear}}.',
  delete: 'Delete profile',
  deleteTitle: 'Delete {{name}}?',
  deleteWarning:
    'All of this child’s stars, stickers and practice history will be gone for good. There is no backup to restore them from.',
  deleteConfirm: 'Delete for good',
  discardTitle: 'Leave without saving?',
  discardWarning: 'Your changes to this profile have not been saved.',
  discardConfirm: 'Discard changes',
};
