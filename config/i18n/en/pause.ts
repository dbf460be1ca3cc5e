export const pause = {
  pause: 'Pause',
  title: 'Paused',
  lost: {midi: 'The piano is unplugged', mic: 'The microphone stopped'},
  resume: 'Keep playing',
  restart: 'Start again',
  leave: 'Leave',
  listenAgain: 'Try the microphone again',
  useScreen: 'Play on the screen',
  inputChip: 'Input: {{source}}',
  listening: 'Listening',
  microphoneOff: 'The microphone is off. Play on the screen.',
};
