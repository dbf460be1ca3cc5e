/** Identifies the music that a screen plays. */
export type PieceRef =
  | {readonly kind: 'lesson'; readonly id: number}
  | {
      readonly kind: 'song';
      readonly id: number;
      readonly hands: 'right' | 'both';
    };
