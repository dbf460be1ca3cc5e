import type {Clock} from './Clock';

export const systemClock: Clock = {
  getDate: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
