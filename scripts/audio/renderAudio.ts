import {mkdirSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {availableParallelism, tmpdir} from 'node:os';
import path from 'node:path';
import {writeIfChanged} from '../writeIfChanged';
import {
  finalizeDirectory,
  getClipPath,
  listOutdatedClips,
  saveClip,
} from './clipDirectory';
import {CLIP_GROUPS, NARRATION_SCRIPT_PATH, type ClipGroup} from './clipGroups';
import {formatNarrationScript} from './narrationClips';
import {encodeMp3} from './systemTools';

const WORKER_COUNT = Math.ceil(availableParallelism() / 2);

async function renderGroup(
  {name, directory, listClips}: ClipGroup,
  temporaryDirectory: string,
): Promise<void> {
  mkdirSync(directory, {recursive: true});
  const clips = listClips();
  const outdatedClips = listOutdatedClips(directory, clips);
  console.log(
    `${name}: rendering ${outdatedClips.length} of ${clips.length} clips`,
  );

  // The workers share one iterator, so each clip is taken once.
  const queue = outdatedClips.values();
  async function runWorker(): Promise<void> {
    for (const clip of queue) {
      const temporaryPath = getClipPath(temporaryDirectory, clip.id);
      await encodeMp3(await clip.renderSamples(), clip.encoding, temporaryPath);
      saveClip(directory, clip, readFileSync(temporaryPath));
    }
  }
  await Promise.all(Array.from({length: WORKER_COUNT}, runWorker));
  finalizeDirectory(
    directory,
    clips.map(clip => clip.id),
  );
}

function findGroup(name: string): ClipGroup {
  const group = CLIP_GROUPS.find(candidate => candidate.name === name);
  if (!group) {
    const groupNames = CLIP_GROUPS.map(candidate => candidate.name);
    throw new Error(`Group "${name}" is not one of: ${groupNames.join(', ')}`);
  }
  return group;
}

async function renderAudio(groupNames: readonly string[]): Promise<void> {
  const groups =
    groupNames.length > 0 ? groupNames.map(findGroup) : CLIP_GROUPS;
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'solfari-audio-'));
  try {
    for (const group of groups) {
      await renderGroup(group, temporaryDirectory);
    }
  } finally {
    rmSync(temporaryDirectory, {recursive: true, force: true});
  }
  mkdirSync(path.dirname(NARRATION_SCRIPT_PATH), {recursive: true});
  writeIfChanged(NARRATION_SCRIPT_PATH, formatNarrationScript());
}

renderAudio(process.argv.slice(2)).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
