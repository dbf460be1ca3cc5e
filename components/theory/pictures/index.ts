import type {ReactElement} from 'react';
import type {TheoryImageKey} from '../../../content/theory';
import {STAGE_1_PICTURES} from './stage01';
import {STAGE_2_PICTURES} from './stage02';
import {STAGE_3_PICTURES} from './stage03';

export const THEORY_PICTURES: Record<TheoryImageKey, ReactElement> = {
  ...STAGE_1_PICTURES,
  ...STAGE_2_PICTURES,
  ...STAGE_3_PICTURES,
};
