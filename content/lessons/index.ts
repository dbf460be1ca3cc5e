import type {Lesson} from '../../domain/course';
import {STAGE_1_LESSONS} from './stage01';
import {STAGE_2_LESSONS} from './stage02';
import {STAGE_3_LESSONS} from './stage03';
import {STAGE_4_LESSONS} from './stage04';
import {STAGE_5_LESSONS} from './stage05';
import {STAGE_6_LESSONS} from './stage06';
import {STAGE_7_LESSONS} from './stage07';
import {STAGE_8_LESSONS} from './stage08';
import {STAGE_9_LESSONS} from './stage09';
import {STAGE_10_LESSONS} from './stage10';
import {STAGE_11_LESSONS} from './stage11';
import {STAGE_12_LESSONS} from './stage12';
import {STAGE_13_LESSONS} from './stage13';
import {STAGE_14_LESSONS} from './stage14';
import {STAGE_15_LESSONS} from './stage15';
import {STAGE_16_LESSONS} from './stage16';
import {STAGE_17_LESSONS} from './stage17';
import {STAGE_18_LESSONS} from './stage18';
import {STAGE_19_LESSONS} from './stage19';
import {STAGE_20_LESSONS} from './stage20';
import {STAGE_21_LESSONS} from './stage21';

export const LESSONS: readonly Lesson[] = [
  ...STAGE_1_LESSONS,
  ...STAGE_2_LESSONS,
  ...STAGE_3_LESSONS,
  ...STAGE_4_LESSONS,
  ...STAGE_5_LESSONS,
  ...STAGE_6_LESSONS,
  ...STAGE_7_LESSONS,
  ...STAGE_8_LESSONS,
  ...STAGE_9_LESSONS,
  ...STAGE_10_LESSONS,
  ...STAGE_11_LESSONS,
  ...STAGE_12_LESSONS,
  ...STAGE_13_LESSONS,
  ...STAGE_14_LESSONS,
  ...STAGE_15_LESSONS,
  ...STAGE_16_LESSONS,
  ...STAGE_17_LESSONS,
  ...STAGE_18_LESSONS,
  ...STAGE_19_LESSONS,
  ...STAGE_20_LESSONS,
  ...STAGE_21_LESSONS,
];
