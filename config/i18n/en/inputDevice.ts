export const inputDevice = {
  title: 'Input device',
  welcome: 'Welcome! How will {{name}} play?',
  welcomeHint:
    'Choose one to try it. You can change it any time in the parent area.',
  question: 'How does {{name}} play?',
  later: 'Later',
  done: 'Done',
  choices: {
    midi: {
      title: 'Digital piano',
      hint: 'USB or Bluetooth',
      description: 'By USB cable or Bluetooth. The most exact.',
    },
    mic: {
      title: 'Microphone',
      hint: 'Hears any piano',
      description: 'Listens to any piano or keyboard nearby.',
    },
    screen: {
      title: 'On screen',
      hint: 'No piano needed',
      description: 'No piano yet? Play on the keys in the app.',
    },
  },
  pianoTakesPriority:
    'A digital piano is connected, and Solfari switches to it by itself. Unplug it to keep to this choice.',
  readout: {waiting: 'Play any key', middleC: 'Middle C'},
  midi: {
    searching: 'Looking for a piano…',
    connected: 'Connected',
    noneFound: 'No piano found yet',
    steps: {
      power: 'Switch the piano on.',
      cable: 'Plug a cable into its USB port, often marked “To Host”.',
      adapter:
        'Plug the other end into this device, with an adapter if needed.',
    },
    fallback:
      'The piano appears here by itself. Until then, lessons use the keys on screen.',
    unavailable: 'This device can’t connect to a digital piano',
    unavailableHint:
      'Choose Microphone instead. It hears a digital piano through its speakers.',
    sound: 'Sound',
    keySounds: 'Play key sounds on this device',
    keySoundsHint: 'For keyboards without speakers.',
    usbAudio:
      'Some USB pianos take over the sound. If Solfari goes quiet, turn up the piano’s volume.',
  },
  bluetooth: {
    title: 'Bluetooth piano',
    hint: 'Turn on Bluetooth MIDI on the piano, then pair it here. Pairing in the system settings doesn’t work.',
    location:
      'Android needs Location switched on to search. Solfari never gets your location.',
    pair: 'Pair a piano',
    pairing: 'Pairing…',
    results: {
      connected: 'A piano is connected. Play a key to check it.',
      finished:
        'No piano is connected yet. It can take a few seconds. If none appears, pair again.',
      cancelled: 'Pairing was cancelled. Nothing has changed.',
      denied:
        'Solfari isn’t allowed to use Bluetooth. In Settings, allow Bluetooth or Nearby devices, then pair again.',
      unavailable:
        'This device can’t use Bluetooth MIDI. Use a USB cable or the microphone.',
      failed:
        'Pairing didn’t work. Move closer, disconnect the piano from other devices and try again.',
    },
  },
  mic: {
    searching: 'Checking the microphone…',
    test: 'Microphone test',
    level: 'Sound level',
    interrupted:
      'A call or another app is using the microphone. The test carries on when it’s free.',
    privacy: 'Nothing is recorded or sent.',
    purpose:
      'Solfari recognises the notes on this device. Nothing is recorded or sent.',
    placement: 'Put this device on the music stand and keep the room quiet.',
    ask: 'Let Solfari hear the piano',
    allow: 'Allow the microphone',
    denied: 'The microphone is off for Solfari',
    steps: {
      open: 'Tap Open Settings.',
      allowIos: 'Switch on Microphone.',
      allowAndroid: 'Tap Permissions, then Microphone, and allow it.',
      return: 'Come back to Solfari.',
    },
    fallback: 'Until then, lessons use the keys on screen.',
    unavailable: 'The microphone isn’t available',
    unavailableHint:
      'Close other apps that use it and try again. Until then, lessons use the keys on screen.',
  },
  tuning: {
    title: 'Tuning',
    hint: 'Wrong note names? Older pianos drift out of tune. Play five keys and Solfari adjusts to yours.',
    grades: {
      inTune: 'The piano is in tune',
      slightlyFlat: 'The piano is a little low',
      flat: 'The piano is tuned low',
      slightlySharp: 'The piano is a little high',
      sharp: 'The piano is tuned high',
    },
    storedFlat: 'Adjusted for a piano {{percent}}% of a semitone low.',
    storedSharp: 'Adjusted for a piano {{percent}}% of a semitone high.',
    start: 'Check the tuning',
    reset: 'Reset tuning',
    restart: 'Start again',
    playFirst: 'Play middle C',
    play: 'Now play {{note}}',
    progress: '{{matched}} of {{total}}',
    mismatch:
      'That didn’t sound like {{note}}. Play it again, or start again. If it keeps happening, the piano needs a tuner.',
    saved: 'Saved. Solfari now listens for your piano’s tuning.',
  },
  screen: {
    title: 'Try the keys',
    hint: 'These keys work in every lesson, also beside a real piano.',
  },
};
