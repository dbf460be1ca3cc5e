import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {CharacterKey} from '../../domain/characters';

export type NoteNames = Readonly<Record<CharacterKey, string>>;

/** Returns the note names of the user's language. The object changes only with the language. */
export function useNoteNames(): NoteNames {
  const {t} = useTranslation();
  return useMemo(() => t('music.noteNames', {returnObjects: true}), [t]);
}

export function getLongestNameLength(noteNames: NoteNames): number {
  return Math.max(...Object.values(noteNames).map(name => name.length));
}
