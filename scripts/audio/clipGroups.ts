import path from 'node:path';
import type {Clip} from './clip';
import {listDemoClips} from './demoClips';
import {listEffectClips} from './effectClips';
import {listNarrationClips} from './narrationClips';
import {listSampleClips} from './sampleClips';

export interface ClipGroup {
  readonly name: string;
  readonly directory: string;
  listClips(): Clip[];
}

export const NARRATION_SCRIPT_PATH = path.join(
  __dirname,
  '../../docs/narration-script.csv',
);

export const CLIP_GROUPS: readonly ClipGroup[] = Object.entries({
  samples: listSampleClips,
  effects: listEffectClips,
  narration: listNarrationClips,
  demos: listDemoClips,
}).map(([name, listClips]) => ({
  name,
  directory: path.join(__dirname, '../../assets/audio', name),
  listClips,
}));
