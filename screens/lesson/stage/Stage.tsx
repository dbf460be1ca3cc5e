import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Scenery} from '../../../components/art/Scenery';
import {useLayout} from '../../../components/layout/LayoutContext';
import type {CharacterKey} from '../../../domain/characters';
import {
  calculateStageLayout,
  type StageKind,
  type StageLayout,
} from './stageLayout';

export function useStageLayout(kind: StageKind): StageLayout {
  const layout = useLayout();
  return useMemo(() => calculateStageLayout(layout, kind), [kind, layout]);
}

interface StageProps {
  stageLayout: StageLayout;
  characterKey: CharacterKey;
  /** In the top left corner. */
  cornerButton: ReactNode;
  leftColumn: ReactNode;
  rightColumn: ReactNode;
  /** The top bar, the staff card and the piano, which position themselves. */
  children: ReactNode;
}

/** The arrangement that the demo and Play share: a staff between two columns, over a piano. */
export function Stage({
  stageLayout,
  characterKey,
  cornerButton,
  leftColumn,
  rightColumn,
  children,
}: StageProps) {
  const {insets, scale, isPortrait} = useLayout();
  const columnStyle = isPortrait ? styles.row : styles.column;
  return (
    <>
      <Scenery
        characterKey={characterKey}
        variant="play"
        bottomInset={stageLayout.pianoPanelHeight}
      />
      <View style={[columnStyle, stageLayout.leftColumn]}>{leftColumn}</View>
      <View
        style={[
          styles.corner,
          {left: insets.left, top: insets.top + 4 * scale},
        ]}>
        {cornerButton}
      </View>
      {children}
      <View style={[columnStyle, stageLayout.rightColumn]}>{rightColumn}</View>
    </>
  );
}

const styles = StyleSheet.create({
  corner: {position: 'absolute'},
  column: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  row: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    pointerEvents: 'box-none',
  },
});
