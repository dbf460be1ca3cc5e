import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/art/Icon';
import {ChoiceButton} from '../../components/buttons/ChoiceButton';
import {useLayout} from '../../components/layout/LayoutContext';
import {useLanguage} from '../../config/i18n/useLanguage';
import {TEAL, TOUCH_TARGETS} from '../../config/theme';
import {getSong} from '../../content';
import {getSongTitleLineId} from '../../content/narration/songs';
import {PieceIntro} from '../lesson/demo/PieceIntro';
import {PieceAccessGuard} from '../lesson/PieceAccessGuard';
import type {ScreenProps} from '../navigation/routes';

const ARRANGEMENTS = [
  {hands: 'right', icon: 'noteSingle', labelKey: 'lesson.melodyOnly'},
  {hands: 'both', icon: 'bothHands', labelKey: 'lesson.withLeftHand'},
] as const;

export function SongIntroScreen({route}: ScreenProps<'SongIntro'>) {
  const {t} = useTranslation();
  const language = useLanguage();
  const size = TOUCH_TARGETS.child * useLayout().scale;
  const {songId} = route.params;
  const [hands, setHands] = useState<'right' | 'both'>('right');
  const pieceRef = useMemo(
    () => ({kind: 'song', id: songId, hands}) as const,
    [hands, songId],
  );

  const arrangementButtons = ARRANGEMENTS.map(arrangement => (
    <ChoiceButton
      key={arrangement.hands}
      isSelected={arrangement.hands === hands}
      label={t(arrangement.labelKey)}
      onPress={() => setHands(arrangement.hands)}
      faceStyle={{width: size, height: size * 0.93}}>
      <Icon name={arrangement.icon} size={size * 0.62} color={TEAL.dark} />
    </ChoiceButton>
  ));

  return (
    <PieceAccessGuard pieceRef={pieceRef}>
      <PieceIntro
        pieceRef={pieceRef}
        subtitle={getSong(songId).origin[language]}
        openingLineIds={[getSongTitleLineId(songId)]}
        closingLineIds={['offerLeftHand']}
        arrangementButtons={arrangementButtons}
      />
    </PieceAccessGuard>
  );
}
