/** Angles are in degrees, clockwise. Left and right are the viewer's. An omitted part keeps its resting state. */
export interface Pose {
  readonly eyes?: string;
  readonly mouth?: string;
  readonly head?: number;
  readonly armLeft?: number;
  readonly armRight?: number;
  readonly legLeft?: number;
  readonly legRight?: number;
}

export const POSES: Readonly<Record<string, Pose>> = {
  idle: {},
  blink: {eyes: 'blink'},
  wave: {armLeft: 116, head: 5},
  cheer: {
    eyes: 'cheer',
    mouth: 'cheer',
    armLeft: 124,
    armRight: -124,
    head: -3,
  },
  encourage: {eyes: 'encourage', mouth: 'encourage', armRight: -118, head: -7},
  sing: {eyes: 'blink', mouth: 'sing', armLeft: 100, armRight: -62, head: 6},
  point: {armRight: -74, head: -5},
};

/** The poses that are also rendered with a white outline. */
export const OUTLINED_POSES = ['wave', 'cheer'];

/** Shared by all poses, so that their pictures can be stacked. */
export const POSE_VIEW_BOX = '-12 -12 264 264';
