import type {OnsetAnalysis} from './onsetAnalysis';

const MAX_VELOCITY = 127;
/** The levels of an onset's strongest partial that give velocities 0 and 127. */
const SILENT_DBFS = -70;
const LOUDEST_DBFS = -10;

/** Returns 1 to 127. The microphone's gain and distance are unknown, so only differences are meaningful. */
export function estimateVelocity({after}: OnsetAnalysis): number {
  const levelDbfs = 20 * Math.log10(after.maxMagnitude);
  const loudness = (levelDbfs - SILENT_DBFS) / (LOUDEST_DBFS - SILENT_DBFS);
  return Math.max(1, Math.round(MAX_VELOCITY * Math.min(1, loudness)));
}
