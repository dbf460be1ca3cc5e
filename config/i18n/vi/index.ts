import type {en} from '../en';
import {common} from './common';
import {faults} from './faults';
import {music} from './music';

export const vi: typeof en = {common, faults, music};
