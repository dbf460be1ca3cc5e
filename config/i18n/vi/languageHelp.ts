import type {languageHelp as english} from '../en/languageHelp';

export const languageHelp: typeof english = {};
