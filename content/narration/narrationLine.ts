import type {LocalizedText} from '../../domain/language';

/** Spoken lines by id. An id is camelCase and unique across all narration files, ignoring case. */
export type NarrationLines = Readonly<Record<string, LocalizedText>>;
