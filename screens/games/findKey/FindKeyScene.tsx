import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Picture} from '../../../components/art/Picture';
import {GuideCharacter} from '../../../components/GuideCharacter';
import {useLayout} from '../../../components/layout/LayoutContext';
import {Entrance} from '../../../components/motion/Motion';
import {useNoteNames} from '../../../components/music/useNoteNames';
import {COLORS, PALETTES, RADII} from '../../../config/theme';
import type {CharacterKey} from '../../../domain/characters';
import {
  calculateLabelOpacity,
  type FindKeyState,
} from '../../../domain/games/findKey';
import {getPianoPanelHeight} from '../../input/PianoPanel';
import {MicrophoneNotice} from '../../input/MicrophoneNotice';
import type {NoteInput} from '../../input/useNoteInput';
import {GardenBackdrop} from '../gameBackdrops';
import {getPraiseLineId, Praise} from '../Praise';
import {getSceneTop} from '../round/RoundFrame';
import {Balloons} from './Balloons';
import {FindKeyPiano} from './FindKeyPiano';

const POSES = {
  calling: 'wave',
  hinting: 'encourage',
  correcting: 'encourage',
  found: 'cheer',
  corrected: 'cheer',
} as const;
const PRELOADED_POSES = Object.values(POSES);

function CallBubble({caller, size}: {caller: CharacterKey; size: number}) {
  const {t} = useTranslation();
  const name = useNoteNames()[caller];
  return (
    <Entrance preset="popIn" delayMs={150}>
      <View
        style={[
          styles.tail,
          {
            top: size * 0.4,
            left: -size * 0.05,
            width: size * 0.3,
            height: size * 0.3,
          },
        ]}
      />
      <View
        accessible
        aria-label={t('games.findNote', {name})}
        aria-live="polite"
        style={[
          styles.bubble,
          {
            width: size,
            height: size,
            borderWidth: size * 0.07,
            backgroundColor: PALETTES[caller].base,
          },
        ]}>
        <AppText
          variant="display"
          size={size * (name.length > 1 ? 0.46 : 0.62)}
          color={COLORS.textOnNote}>
          {name}
        </AppText>
      </View>
    </Entrance>
  );
}

interface FindKeySceneProps {
  state: Pick<
    FindKeyState,
    'phase' | 'callIndex' | 'caller' | 'foundCharacters'
  >;
  input: Pick<NoteInput, 'pressedKeys' | 'isMicrophoneFallback'>;
  onHearAgain(): void;
}

export function FindKeyScene({state, input, onHearAgain}: FindKeySceneProps) {
  const layout = useLayout();
  const {width, height, contentWidth, scale} = layout;
  const {phase, callIndex, caller, foundCharacters} = state;
  const keyboardHeight = Math.min(height * 0.37, 250 * scale);
  const panelHeight = getPianoPanelHeight(keyboardHeight, layout);
  const skyHeight = height - panelHeight - getSceneTop(layout);
  const callerSize = Math.min(
    skyHeight * 1.12,
    contentWidth * (layout.isPortrait ? 0.58 : 0.42),
  );
  const callerLeft = width / 2 - callerSize * 0.78;

  return (
    <>
      <GardenBackdrop bottomInset={panelHeight - RADII.card * scale} />
      <Balloons
        characterKeys={foundCharacters}
        skyHeight={layout.isPortrait ? skyHeight - callerSize : skyHeight}
      />
      <Picture
        name="games/bush"
        width={callerSize * 1.5}
        style={[
          styles.item,
          {left: callerLeft - callerSize * 0.25, bottom: panelHeight},
        ]}
      />
      <Entrance
        key={callIndex}
        preset="rise"
        style={[
          styles.item,
          {left: callerLeft, bottom: panelHeight - callerSize * 0.05},
        ]}>
        <GuideCharacter
          characterKey={caller}
          pose={POSES[phase]}
          preloadedPoses={PRELOADED_POSES}
          size={callerSize}
          onPress={onHearAgain}
        />
      </Entrance>
      <View
        style={[
          styles.item,
          styles.speech,
          {
            left: callerLeft + callerSize * 0.94,
            bottom: panelHeight + callerSize * 0.28,
            height: callerSize * 0.6,
          },
        ]}>
        {phase === 'found' ? (
          <Praise lineId={getPraiseLineId(callIndex)} points={1} />
        ) : (
          <CallBubble key={callIndex} caller={caller} size={callerSize * 0.6} />
        )}
      </View>
      <FindKeyPiano
        height={keyboardHeight}
        labelOpacity={calculateLabelOpacity(foundCharacters.length)}
        revealedCharacter={phase === 'calling' ? null : caller}
        hasPointer={phase === 'hinting' || phase === 'correcting'}
        pressedKeys={input.pressedKeys}
      />
      {input.isMicrophoneFallback && (
        <MicrophoneNotice pianoPanelHeight={panelHeight} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: {position: 'absolute'},
  speech: {justifyContent: 'center'},
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderColor: COLORS.white,
  },
  tail: {
    position: 'absolute',
    backgroundColor: COLORS.white,
    transform: [{rotate: '45deg'}],
  },
});
