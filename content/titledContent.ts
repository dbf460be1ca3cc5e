import type {Titled} from '../domain/course';
import {LANDS, LESSONS, SONGS, STAGES, STICKERS} from './index';
import {THEORY_PAGES} from './theory';

/** Everything whose `titleKey` the i18n instance must resolve. */
export const TITLED_CONTENT: readonly Titled[] = [
  ...LANDS,
  ...STAGES,
  ...LESSONS,
  ...SONGS,
  ...STICKERS,
  ...THEORY_PAGES,
];
