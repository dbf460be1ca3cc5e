import type {inputDevice as english} from '../en/inputDevice';

export const inputDevice: typeof english = {};
