import {common} from './common';
import {faults} from './faults';
import {music} from './music';

export const en = {common, faults, music};
