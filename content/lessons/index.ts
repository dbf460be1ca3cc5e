import type {Lesson} from '../../domain/course';
import {STAGE_1_LESSONS} from './stage01';
import {STAGE_2_LESSONS} from './stage02';
import {STAGE_3_LESSONS} from './stage03';
import {STAGE_4_LESSONS} from './stage04';
import {STAGE_5_LESSONS} from './stage05';
import {STAGE_6_LESSONS} from './stage06';

export const LESSONS: readonly Lesson[] = [
  ...STAGE_1_LESSONS,
  ...STAGE_2_LESSONS,
  ...STAGE_3_LESSONS,
  ...STAGE_4_LESSONS,
  ...STAGE_5_LESSONS,
  ...STAGE_6_LESSONS,
];
