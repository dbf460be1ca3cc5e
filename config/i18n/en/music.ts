export const music = {
  noteNames: {do: 'C', re: 'D', mi: 'E', fa: 'F', sol: 'G', la: 'A', si: 'B'},
  hands: {right: 'Right hand', left: 'Left hand', both: 'Both hands'},
  staff: 'Sheet music',
  keyLabels: {sharp: '{{name}} sharp', flat: '{{name}} flat'},
};
