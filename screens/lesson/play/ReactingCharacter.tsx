import {useEffect, useState} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {GuideCharacter} from '../../../components/GuideCharacter';
import type {CharacterKey} from '../../../domain/characters';
import type {PlayStore} from './playStore';

const POSES = ['idle', 'cheer', 'encourage'] as const;
const REACTION_MS = {cheer: 500, encourage: 700};

interface ReactingCharacterProps {
  store: PlayStore;
  characterKey: CharacterKey;
  size: number;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Cheers a hit and encourages after a miss. */
export function ReactingCharacter({
  store,
  ...characterProps
}: ReactingCharacterProps) {
  const [pose, setPose] = useState<(typeof POSES)[number]>('idle');

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function showReaction(reaction: keyof typeof REACTION_MS) {
      setPose(reaction);
      clearTimeout(timer);
      timer = setTimeout(() => setPose('idle'), REACTION_MS[reaction]);
    }
    const unsubscribe = store.subscribe(({session}, previous) => {
      if (session.hitCount > previous.session.hitCount) {
        showReaction('cheer');
      } else if (session.missCount > previous.session.missCount) {
        showReaction('encourage');
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);

  return (
    <GuideCharacter {...characterProps} pose={pose} preloadedPoses={POSES} />
  );
}
