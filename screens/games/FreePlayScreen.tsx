import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Picture} from '../../components/art/Picture';
import {useLayout} from '../../components/layout/LayoutContext';
import {RADII, TEAL} from '../../config/theme';
import {getItemAt} from '../../domain/getItemAt';
import {MIDDLE_C, SEMITONES_PER_OCTAVE} from '../../domain/music/pitch';
import {useAppStore} from '../../store/AppStoreContext';
import {listCharacterRows} from '../characterRows';
import {ChildHeader} from '../ChildHeader';
import {useKeepAwake} from '../hooks/useKeepAwake';
import {useSpokenPrompt} from '../hooks/useSpokenPrompt';
import {InputChip} from '../input/InputChip';
import {MicrophoneNotice} from '../input/MicrophoneNotice';
import {getPianoPanelHeight} from '../input/PianoPanel';
import {PlayablePiano} from '../input/PlayablePiano';
import {useExpectedNote} from '../input/useExpectedNote';
import {useNoteInput} from '../input/useNoteInput';
import {Singer} from './freePlay/Singer';
import {GardenBackdrop} from './gameBackdrops';

const RANGE = {
  lowestMidi: MIDDLE_C - SEMITONES_PER_OCTAVE,
  highestMidi: MIDDLE_C + SEMITONES_PER_OCTAVE,
};

/** Of a singer's width: room for the note bubbles of the lower row. */
const ROW_GAP_RATIO = 0.36;

/** The keyboard with no task. It is not practice time. */
export function FreePlayScreen() {
  const {t} = useTranslation();
  const layout = useLayout();
  const {height, insets, contentWidth, isPortrait, scale} = layout;
  const selectInputKind = useAppStore(state => state.selectInputKind);
  const speakPrompt = useSpokenPrompt(['freePlayWelcome']);
  const {activeKind, readyKinds, isMicrophoneFallback, pressedKeys} =
    useNoteInput({
      isListening: true,
      onNoteOn() {},
    });
  useExpectedNote(null);
  useKeepAwake();
  const keyboardHeight = Math.min(height * 0.35, 250 * scale);
  const panelHeight = getPianoPanelHeight(keyboardHeight, layout);
  const rows = listCharacterRows(isPortrait);
  const columnCount = Math.max(...rows.map(row => row.length));
  const singerWidth = Math.min(
    contentWidth / columnCount,
    height * (isPortrait ? 0.145 : 0.22),
  );

  function selectNextInput() {
    const nextIndex = (readyKinds.indexOf(activeKind) + 1) % readyKinds.length;
    selectInputKind(getItemAt(readyKinds, nextIndex));
  }

  return (
    <>
      <GardenBackdrop bottomInset={panelHeight - RADII.card * scale} />
      <ChildHeader
        color={TEAL.strong}
        title={t('games.freePlay')}
        onHearAgain={speakPrompt}>
        <InputChip kind={activeKind} isListening onPress={selectNextInput} />
      </ChildHeader>
      <View
        style={[
          styles.choir,
          {
            left: insets.left,
            width: contentWidth,
            bottom: panelHeight - 4 * scale,
            gap: singerWidth * ROW_GAP_RATIO,
          },
        ]}>
        <View style={styles.rainbow}>
          <Picture
            name="games/rainbow"
            width={Math.min(contentWidth, height * 0.96)}
          />
        </View>
        {rows.map((characterKeys, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {characterKeys.map(characterKey => (
              <Singer
                key={characterKey}
                characterKey={characterKey}
                width={singerWidth}
                pressedKeys={pressedKeys}
              />
            ))}
          </View>
        ))}
      </View>
      <PlayablePiano
        range={RANGE}
        height={keyboardHeight}
        targets={[]}
        accentColor={TEAL.base}
        pressedKeys={pressedKeys}
      />
      {isMicrophoneFallback && (
        <MicrophoneNotice pianoPanelHeight={panelHeight} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choir: {position: 'absolute'},
  row: {flexDirection: 'row', justifyContent: 'space-evenly'},
  rainbow: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
