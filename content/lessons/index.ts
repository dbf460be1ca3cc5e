import type {Lesson} from '../../domain/course';
import {STAGE_1_LESSONS} from './stage01';
import {STAGE_2_LESSONS} from './stage02';
import {STAGE_3_LESSONS} from './stage03';

export const LESSONS: readonly Lesson[] = [
  ...STAGE_1_LESSONS,
  ...STAGE_2_LESSONS,
  ...STAGE_3_LESSONS,
];
