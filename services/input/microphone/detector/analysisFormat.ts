/** Every input is resampled to this rate, so that no later stage depends on the device. */
export const ANALYSIS_RATE_HZ = 10_000;

/** Distance between frames: 12.8 ms. */
export const HOP_SIZE = 128;
export const HOP_DURATION_MS = (1000 * HOP_SIZE) / ANALYSIS_RATE_HZ;

/** Length of a frame of the short-time spectrum: 51.2 ms. */
export const FRAME_SIZE = 512;
export const HOPS_PER_FRAME = FRAME_SIZE / HOP_SIZE;

export const MIN_FREQUENCY_HZ = 50;
/** The end of the resampler's passband. */
export const MAX_FREQUENCY_HZ = 4300;

/** Far below 16-bit quantisation noise. Keeps ratios finite in digital silence. */
export const MIN_MAGNITUDE = 1e-7;
