import type {ReactElement} from 'react';
import type {TheoryImageKey} from '../../../content/theory';
import {STAGE_1_PICTURES} from './stage01';
import {STAGE_2_PICTURES} from './stage02';
import {STAGE_3_PICTURES} from './stage03';
import {STAGE_4_PICTURES} from './stage04';
import {STAGE_5_PICTURES} from './stage05';
import {STAGE_6_PICTURES} from './stage06';
import {STAGE_7_PICTURES} from './stage07';
import {STAGE_8_PICTURES} from './stage08';
import {STAGE_9_PICTURES} from './stage09';
import {STAGE_10_PICTURES} from './stage10';
import {STAGE_11_PICTURES} from './stage11';
import {STAGE_12_PICTURES} from './stage12';
import {STAGE_13_PICTURES} from './stage13';
import {STAGE_14_PICTURES} from './stage14';
import {STAGE_15_PICTURES} from './stage15';
import {STAGE_16_PICTURES} from './stage16';
import {STAGE_17_PICTURES} from './stage17';
import {STAGE_18_PICTURES} from './stage18';
import {STAGE_19_PICTURES} from './stage19';
import {STAGE_20_PICTURES} from './stage20';
import {STAGE_21_PICTURES} from './stage21';

export const THEORY_PICTURES: Record<TheoryImageKey, ReactElement> = {
  ...STAGE_1_PICTURES,
  ...STAGE_2_PICTURES,
  ...STAGE_3_PICTURES,
  ...STAGE_4_PICTURES,
  ...STAGE_5_PICTURES,
  ...STAGE_6_PICTURES,
  ...STAGE_7_PICTURES,
  ...STAGE_8_PICTURES,
  ...STAGE_9_PICTURES,
  ...STAGE_10_PICTURES,
  ...STAGE_11_PICTURES,
  ...STAGE_12_PICTURES,
  ...STAGE_13_PICTURES,
  ...STAGE_14_PICTURES,
  ...STAGE_15_PICTURES,
  ...STAGE_16_PICTURES,
  ...STAGE_17_PICTURES,
  ...STAGE_18_PICTURES,
  ...STAGE_19_PICTURES,
  ...STAGE_20_PICTURES,
  ...STAGE_21_PICTURES,
};
