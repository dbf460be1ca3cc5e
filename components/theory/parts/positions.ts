/** The keys under fingers 1 to 5 of each hand position, for the `right` and `left` props of `Keys`. */
export const RIGHT_HAND = {
  c: 'C4 D4 E4 F4 G4',
  open: 'C4 D4 F4 G4 A4',
  d: 'D4 E4 F#4 G4 A4',
  g: 'G4 A4 B4 C5 D5',
  a: 'A4 B4 C5 D5 E5',
};

export const LEFT_HAND = {
  c: 'G3 F3 E3 D3 C3',
  middleC: 'C4 B3 A3 G3 F3',
  d: 'A3 G3 F#3 E3 D3',
  g: 'D4 C4 B3 A3 G3',
  a: 'E4 D4 C4 B3 A3',
};
