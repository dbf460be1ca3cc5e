export const languageHelp = {
  languageTitle: 'English or Tiếng Việt',
  languageSteps: [
    'Open Solfari’s page in Settings.',
    'Tap Language and choose English or Tiếng Việt.',
    'Come back to Solfari.',
  ],
  voiceTitle: 'A clearer Vietnamese voice',
  voiceNote:
    'With this voice installed, the characters speak Vietnamese more naturally, offline too. Menu names vary a little between devices.',
  showSteps: {ios: 'Show iPhone steps', android: 'Show Android steps'},
  ios: {
    languageNote:
      'No Language row? First add both languages in Settings › General › Language & Region.',
    voiceSteps: [
      'Open Settings › Accessibility › Read & Speak (or Spoken Content).',
      'Tap Voices › Vietnamese, and download a voice.',
      'Close Solfari completely and open it again.',
    ],
  },
  android: {
    languageNote:
      'This needs Android 13 or later. On older versions, Solfari follows the device’s language.',
    voiceSteps: [
      'Open Settings › Accessibility › Text-to-speech output.',
      'Tap the gear › Install voice data, and download Vietnamese.',
      'Close Solfari completely and open it again.',
    ],
  },
};
