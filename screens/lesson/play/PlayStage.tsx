import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RoundButton} from '../../../components/buttons/RoundButton';
import {useLayout} from '../../../components/layout/LayoutContext';
import type {CharacterKey} from '../../../domain/characters';
import type {Hand} from '../../../domain/music/piece';
import {InputChip} from '../../input/InputChip';
import {MicrophoneNotice} from '../../input/MicrophoneNotice';
import type {NoteInput} from '../../input/useNoteInput';
import {Stage, useStageLayout} from '../stage/Stage';
import {getCharacterSize} from '../stage/stageLayout';
import type {Playhead} from '../stage/usePlayhead';
import {HandCard} from './HandCard';
import {PlayKeyboard} from './PlayKeyboard';
import {PlayStaff} from './PlayStaff';
import type {PlayStore} from './playStore';
import {ReactingCharacter} from './ReactingCharacter';

const MemoizedStaff = memo(PlayStaff);
const MemoizedKeyboard = memo(PlayKeyboard);
const MemoizedHandCard = memo(HandCard);

interface PlayStageProps {
  store: PlayStore;
  playhead: Playhead;
  characterKey: CharacterKey;
  input: NoteInput;
  isListening: boolean;
  topBar: ReactNode;
  onPause(): void;
  onHearAgain(): void;
}

/** Lays out Play. Each part follows the store by itself. */
export function PlayStage({
  store,
  playhead,
  characterKey,
  input,
  isListening,
  topBar,
  onPause,
  onHearAgain,
}: PlayStageProps) {
  const {t} = useTranslation();
  const {insets, scale, isPortrait} = useLayout();
  const {piece, mode} = store.getInitialState();
  const stageLayout = useStageLayout(piece.hands);
  const {leftColumn, rightColumn} = stageLayout;
  const hands = mode.kind === 'oneHand' ? mode.hand : piece.hands;

  const handCardWidth = isPortrait
    ? Math.min(leftColumn.width * 0.75, leftColumn.height / 1.6)
    : Math.min(leftColumn.width, rightColumn.width);
  const renderHandCard = (hand: Hand) => (
    <MemoizedHandCard
      store={store}
      hand={hand}
      width={handCardWidth}
      isCompact={hands === 'both' && !isPortrait}
      characterKey={characterKey}
    />
  );
  const characterProps = {store, characterKey, onPress: onHearAgain};
  // With two hand cards, the character looks over the right one.
  const peekingSize = Math.min(
    rightColumn.width * 1.15,
    rightColumn.height - handCardWidth * 0.95,
  );
  const columns =
    hands === 'both'
      ? {
          leftColumn: renderHandCard('left'),
          rightColumn: (
            <>
              <ReactingCharacter
                {...characterProps}
                size={isPortrait ? getCharacterSize(leftColumn) : peekingSize}
                style={!isPortrait && {marginBottom: -10 * scale}}
              />
              {renderHandCard('right')}
            </>
          ),
        }
      : {
          leftColumn: (
            <ReactingCharacter
              {...characterProps}
              size={getCharacterSize(leftColumn)}
            />
          ),
          rightColumn: renderHandCard(hands),
        };

  return (
    <Stage
      {...columns}
      stageLayout={stageLayout}
      characterKey={characterKey}
      cornerButton={
        <RoundButton icon="pause" label={t('pause.pause')} onPress={onPause} />
      }>
      <View style={[styles.topBar, stageLayout.topBar]}>{topBar}</View>
      <MemoizedStaff
        store={store}
        playhead={playhead}
        frame={stageLayout.staff}
        characterKey={characterKey}
      />
      <View
        style={[
          styles.chip,
          {
            top: stageLayout.topBar.top,
            right: insets.right,
            height: stageLayout.topBar.height,
            minWidth: 102 * scale,
          },
        ]}>
        <InputChip
          kind={input.activeKind}
          isListening={isListening}
          onPress={onPause}
        />
      </View>
      <MemoizedKeyboard
        store={store}
        pressedKeys={input.pressedKeys}
        height={stageLayout.keyboardHeight}
        characterKey={characterKey}
      />
      {input.isMicrophoneFallback && (
        <MicrophoneNotice pianoPanelHeight={stageLayout.pianoPanelHeight} />
      )}
    </Stage>
  );
}

const styles = StyleSheet.create({
  topBar: {position: 'absolute', flexDirection: 'row', alignItems: 'center'},
  chip: {position: 'absolute', justifyContent: 'center'},
});
