export const INPUT_KINDS = ['midi', 'mic', 'screen'] as const;
export type InputKind = (typeof INPUT_KINDS)[number];

export interface NoteOnEvent {
  readonly midi: number;
  /** 1 to 127. */
  readonly velocity: number;
  readonly source: InputKind;
  /** When the key was struck, on the `Clock`'s monotonic time line. */
  readonly timestampMs: number;
}
