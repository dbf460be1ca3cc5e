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

export const MAX_TUNING_OFFSET_CENTS = 150;

export interface InputChoice {
  /** Chosen since the profile was picked or a piano was plugged in. */
  readonly selectedKind: InputKind | null;
  readonly preferredKind: InputKind;
  readonly readyKinds: readonly InputKind[];
}

/** A connected piano outranks the stored preference, and the screen is the fallback. */
export function resolveInputKind({
  selectedKind,
  preferredKind,
  readyKinds,
}: InputChoice): InputKind {
  const candidates = [selectedKind, 'midi', preferredKind] as const;
  return (
    candidates.find(kind => kind !== null && readyKinds.includes(kind)) ??
    'screen'
  );
}
