import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {Button} from '../../components/buttons/Button';
import {IconWell} from '../../components/IconWell';
import {useLayout} from '../../components/layout/LayoutContext';
import {useLanguage} from '../../config/i18n/useLanguage';
import {COLORS, RADII, TEAL, TOUCH_TARGETS} from '../../config/theme';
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

  const arrangementButtons = ARRANGEMENTS.map(arrangement => {
    const isSelected = arrangement.hands === hands;
    return (
      <Button
        key={arrangement.hands}
        role="radio"
        isChecked={isSelected}
        label={t(arrangement.labelKey)}
        onPress={() => setHands(arrangement.hands)}
        radius={RADII.tile}
        hasBorder
        faceColor={isSelected ? TEAL.light : COLORS.white}
        edgeColor={isSelected ? TEAL.strong : COLORS.disabledEdge}
        faceStyle={{width: size, height: size * 0.93}}>
        <Icon name={arrangement.icon} size={size * 0.62} color={TEAL.dark} />
        {isSelected && (
          <IconWell
            icon="check"
            size={18}
            color={COLORS.white}
            backgroundColor={TEAL.dark}
            style={styles.check}
          />
        )}
      </Button>
    );
  });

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

const styles = StyleSheet.create({
  check: {position: 'absolute', top: -5, right: -5},
});
