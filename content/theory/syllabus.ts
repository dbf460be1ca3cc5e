import type {THEORY_LINES} from '../narration/theory';

/** Identifies a page, its title, its narration line and its picture. */
export type TheoryPageId = keyof typeof THEORY_LINES;

interface StageSyllabus {
  readonly pageIds: readonly TheoryPageId[];
  /** The page for an idea that first appears mid-stage, by the `order` of that lesson. */
  readonly introPageIds?: Readonly<Record<number, TheoryPageId>>;
}

export const SYLLABUS_BY_STAGE_ID: Readonly<Record<number, StageSyllabus>> = {
  1: {
    pageIds: [
      'theoryPosture',
      'theoryFingerNumbers',
      'theoryFindC',
      'theoryQuarterAndHalf',
    ],
    introPageIds: {2: 'theoryNoteD', 4: 'theoryNoteE', 7: 'theoryWholeNote'},
  },
  2: {
    pageIds: ['theoryFiveFriends', 'theoryTrebleStaff', 'theoryStepAndSkip'],
    introPageIds: {2: 'theoryNoteG', 4: 'theoryStepAndSkip'},
  },
  3: {
    pageIds: [
      'theoryLeftHand',
      'theoryLowC',
      'theoryBassClef',
      'theoryTakeTurns',
    ],
    introPageIds: {
      3: 'theoryLowFAndG',
      5: 'theoryTakeTurns',
      9: 'theoryEndTogether',
    },
  },
  4: {
    pageIds: ['theoryTwoThumbs', 'theoryGrandStaff', 'theoryQuarterRest'],
    introPageIds: {
      2: 'theoryLowA',
      7: 'theoryQuarterRest',
      8: 'theoryHalfRest',
    },
  },
  5: {
    pageIds: ['theoryThreeBeats', 'theoryDottedHalf', 'theoryPickup'],
    introPageIds: {7: 'theoryPickup'},
  },
  6: {
    pageIds: ['theoryOpenHand', 'theoryNoteA', 'theoryHandHop'],
    introPageIds: {7: 'theoryHandHop'},
  },
  7: {
    pageIds: ['theoryStackedNotes', 'theoryHoldAndWalk', 'theoryHomeAndBridge'],
    introPageIds: {5: 'theoryBassDAndF', 7: 'theoryTwoBassNotes'},
  },
  8: {
    pageIds: ['theoryRunningSteps', 'theoryBeam', 'theoryTwoBeats'],
    introPageIds: {7: 'theoryTwoBeats'},
  },
  9: {
    pageIds: ['theoryDrumsticks', 'theoryFifth', 'theoryFiveLanterns'],
    introPageIds: {5: 'theoryFifthOnD'},
  },
  10: {
    pageIds: [
      'theoryFindG',
      'theoryHopToG',
      'theoryHighNotes',
      'theoryLeftHandOnG',
    ],
    introPageIds: {5: 'theoryFifthOnG'},
  },
  11: {
    pageIds: ['theorySharp', 'theoryFlat', 'theorySlideForward'],
    introPageIds: {7: 'theoryFlat'},
  },
  12: {
    pageIds: ['theoryChord', 'theoryChordFingers', 'theoryTuneOverChord'],
    introPageIds: {3: 'theoryTuneOverChord'},
  },
  13: {
    pageIds: ['theoryChordV7', 'theorySailHome', 'theoryMatchChords'],
  },
  14: {
    pageIds: ['theoryLongAndShort', 'theoryDot', 'theoryClapLongShort'],
    introPageIds: {4: 'theoryWavesOverChord'},
  },
  15: {
    pageIds: ['theoryChordIV', 'theoryThreeShells', 'theoryRoundTrip'],
    introPageIds: {4: 'theoryRoundTrip'},
  },
  16: {
    pageIds: ['theoryScale', 'theoryThumbUnder', 'theoryFingerOver'],
    introPageIds: {7: 'theoryScaleOverChords'},
  },
  17: {
    pageIds: ['theoryKeySignature', 'theoryChordsInG', 'theoryScaleInG'],
    introPageIds: {5: 'theoryChordIVInG', 7: 'theoryScaleInG'},
  },
  18: {
    pageIds: ['theoryMajorAndMinor', 'theoryHandsOnA', 'theoryGSharp'],
    introPageIds: {
      3: 'theoryGSharp',
      5: 'theoryMinorChordIV',
      7: 'theoryMinorScale',
      8: 'theoryDSharp',
    },
  },
  19: {
    pageIds: [
      'theoryBrokenChord',
      'theoryBrokenFingers',
      'theoryTuneOverStars',
    ],
    introPageIds: {7: 'theoryBrokenInNewKeys'},
  },
  20: {
    pageIds: ['theoryOomPahPah', 'theoryWaltzFingers', 'theoryWaltzDance'],
    introPageIds: {7: 'theoryWaltzInNewKeys'},
  },
  21: {
    pageIds: ['theoryAlberti', 'theoryFourPatterns', 'theoryConcert'],
    introPageIds: {6: 'theoryFourPatterns'},
  },
};
