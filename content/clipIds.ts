import type {Language} from '../domain/language';

// Android resource names are lowercase and hold only letters, digits and underscores.

export const SOUND_EFFECT_CLIP_IDS = {
  pass: 'effect_pass',
  retry: 'effect_retry',
  sticker: 'effect_sticker',
  celebration: 'effect_celebration',
  padlock: 'effect_padlock',
} as const;

/** 'pickProfile' in Vietnamese gives 'vi_pick_profile'. */
export function getNarrationClipId(lineId: string, language: Language): string {
  const snakeCaseId = lineId.replace(
    /[A-Z]/g,
    letter => `_${letter.toLowerCase()}`,
  );
  return `${language}_${snakeCaseId}`;
}

export function getLessonDemoClipId(lessonId: number): string {
  return `lesson_${lessonId}`;
}

export function getSongDemoClipId(
  songId: number,
  hands: 'right' | 'both',
): string {
  return `song_${songId}_${hands}`;
}
