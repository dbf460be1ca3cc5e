import {getStageCharacter} from '../../content/pieces';
import {getTheoryPages} from '../../content/theory';
import type {ScreenProps} from '../navigation/routes';
import {TheoryPager} from './theory/TheoryPager';

/** A stage's pictures on their own, opened from the stage list. */
export function TheoryScreen({navigation, route}: ScreenProps<'Theory'>) {
  const {stageId} = route.params;
  const characterKey = getStageCharacter(stageId);
  return (
    <TheoryPager
      pages={getTheoryPages(stageId)}
      characterKey={characterKey}
      onDone={navigation.goBack}
    />
  );
}
