import {readFileSync, statSync} from 'node:fs';
import {hashSource} from './clip';
import {getClipPath, listClipIds, readHashes} from './clipDirectory';
import {CLIP_GROUPS, NARRATION_SCRIPT_PATH} from './clipGroups';
import {formatNarrationScript} from './narrationClips';

// After a content change, `npm run render-audio` makes these tests pass.

const MAX_TOTAL_BYTES = 45_000_000;

describe.each(CLIP_GROUPS)('$name', ({directory, listClips}) => {
  const clips = listClips();
  const clipIds = clips.map(clip => clip.id);

  it('has exactly one file for each clip', () => {
    expect(listClipIds(directory).sort()).toEqual([...clipIds].sort());
  });

  it('was rendered from the current notes or text', () => {
    const hashes = readHashes(directory);
    const outdatedClips = clips.filter(
      clip => hashes[clip.id]?.source !== hashSource(clip),
    );
    expect(outdatedClips.map(clip => clip.id)).toEqual([]);
  });

  it('lists each clip in its index', () => {
    const {getAssetId} = require(directory);
    expect(clipIds.filter(clipId => getAssetId(clipId) === undefined)).toEqual(
      [],
    );
  });
});

describe('the clip ids', () => {
  const clipIds = CLIP_GROUPS.flatMap(group =>
    group.listClips().map(clip => clip.id),
  );

  it('are valid Android resource names', () => {
    expect(clipIds.filter(clipId => !/^[a-z][a-z0-9_]*$/.test(clipId))).toEqual(
      [],
    );
  });

  it('are unique', () => {
    expect(new Set(clipIds).size).toBe(clipIds.length);
  });
});

it('bundles under 45 MB of audio', () => {
  const fileSizes = CLIP_GROUPS.flatMap(({directory}) =>
    listClipIds(directory).map(
      clipId => statSync(getClipPath(directory, clipId)).size,
    ),
  );
  expect(fileSizes.reduce((sum, size) => sum + size, 0)).toBeLessThan(
    MAX_TOTAL_BYTES,
  );
});

it('has a current script for the voice actor', () => {
  expect(readFileSync(NARRATION_SCRIPT_PATH, 'utf8')).toBe(
    formatNarrationScript(),
  );
});
