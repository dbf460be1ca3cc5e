import type {CharacterKey} from '../../domain/characters';
import {Picture} from './Picture';

interface CharacterHeadProps {
  readonly characterKey: CharacterKey;
  readonly size: number;
}

export function CharacterHead({characterKey, size}: CharacterHeadProps) {
  return <Picture name={`characters/${characterKey}-head`} width={size} />;
}
