import {LANGUAGES} from '../domain/language';
import {STAGES} from '.';
import {getParentTip} from './parentTips';

it.each(LANGUAGES)(
  'has a different topic and activity for every stage in %s',
  language => {
    const texts = STAGES.flatMap(({id}) => {
      const {topic, activity} = getParentTip(id);
      return [topic[language], activity[language]];
    });
    expect(new Set(texts.filter(Boolean)).size).toBe(2 * STAGES.length);
  },
);
