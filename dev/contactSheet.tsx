/**
 * Draws whole pieces at the size of the smallest phone's staff card. The query string takes
 * `language` and `group`, which is a stage id or "songs".
 */
import {I18nextProvider} from 'react-i18next';
import {AppRegistry, StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Measure} from '../components/music/Measure';
import {ScoreFrame} from '../components/music/ScoreFrame';
import {StaffHeader} from '../components/music/StaffHeader';
import {StaffLines} from '../components/music/StaffLines';
import {
  getLongestNameLength,
  useNoteNames,
} from '../components/music/useNoteNames';
import {createI18n} from '../config/i18n/createI18n';
import {COLORS, RADII, SPACING} from '../config/theme';
import {LESSONS, SONGS} from '../content';
import type {Lesson, Song} from '../domain/course';
import {
  fitScrollingScore,
  type FittedScore,
} from '../domain/engraving/fitScore';
import type {MeasureLayout} from '../domain/engraving/layOutMeasure';
import {BOTH_HANDS, layOutScore} from '../domain/engraving/layOutScore';
import {getItemAt} from '../domain/getItemAt';
import {LANGUAGES} from '../domain/language';
import {selectHand} from '../domain/music/piece';
import {getSmallestStaffCard} from '../domain/engraving/smallestCard.fixture';

const MAXIMUM_ROW_WIDTH = 1750;

const query = new URLSearchParams(window.location.search);
const language = LANGUAGES.find(code => code === query.get('language')) ?? 'en';
const i18n = createI18n(language);

function listPieces(group: string | null): (Lesson | Song)[] {
  if (group === 'songs') {
    return SONGS.flatMap(song => [
      {...song, ...selectHand(song, 'right')},
      song,
    ]);
  }
  return LESSONS.filter(lesson => lesson.stageId === Number(group));
}

function splitIntoRows({layout, staffSpace}: FittedScore): MeasureLayout[][] {
  const rows: MeasureLayout[][] = [];
  let rowLeft = -Infinity;
  for (const measure of layout.measures) {
    if ((measure.right - rowLeft) * staffSpace > MAXIMUM_ROW_WIDTH) {
      rows.push([]);
      rowLeft = measure.left;
    }
    getItemAt(rows, rows.length - 1).push(measure);
  }
  return rows;
}

function PieceCards({piece}: {readonly piece: Lesson | Song}) {
  const noteNames = useNoteNames();
  const card = getSmallestStaffCard(piece);
  const layout = layOutScore(piece, {
    labelledHands: BOTH_HANDS,
    nameLength: getLongestNameLength(noteNames),
    showsTimeSignature: true,
  });
  const score = fitScrollingScore(layout, card);
  return splitIntoRows(score).map((measures, rowIndex) => {
    const scrollOffset = getItemAt(measures, 0).left - layout.headerWidth;
    const lineLength =
      getItemAt(measures, measures.length - 1).right - scrollOffset;
    const width =
      card.width + (lineLength - score.lineLength) * score.staffSpace;
    return (
      <View key={rowIndex}>
        <AppText variant="caption">
          {piece.id}. {piece.title[language]}
        </AppText>
        <View style={styles.card}>
          <ScoreFrame score={score} width={width} height={card.height}>
            <StaffLines score={{...score, lineLength}} />
            <StaffHeader score={score} />
            <View style={{left: -scrollOffset * score.staffSpace}}>
              {measures.map(measure => (
                <Measure
                  key={measure.startBeat}
                  score={score}
                  measure={measure}
                  currentBeat={0}
                  noteNames={noteNames}
                />
              ))}
            </View>
          </ScoreFrame>
        </View>
      </View>
    );
  });
}

function ContactSheet() {
  return (
    <I18nextProvider i18n={i18n}>
      <View testID="contact-sheet" style={styles.sheet}>
        {listPieces(query.get('group')).map((piece, index) => (
          <PieceCards key={index} piece={piece} />
        ))}
      </View>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.sm,
    backgroundColor: COLORS.border,
  },
  card: {
    backgroundColor: COLORS.white,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});

AppRegistry.registerComponent('ContactSheet', () => ContactSheet);
AppRegistry.runApplication('ContactSheet', {
  rootTag: document.getElementById('root'),
});
