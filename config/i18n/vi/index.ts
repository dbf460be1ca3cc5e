import type {en} from '../en';
import {common} from './common';
import {dailyGoal} from './dailyGoal';
import {faults} from './faults';
import {games} from './games';
import {gate} from './gate';
import {goal} from './goal';
import {inputDevice} from './inputDevice';
import {landComplete} from './landComplete';
import {languageHelp} from './languageHelp';
import {lesson} from './lesson';
import {map} from './map';
import {music} from './music';
import {parentsHome} from './parentsHome';
import {pause} from './pause';
import {picker} from './picker';
import {plan} from './plan';
import {privacy} from './privacy';
import {profiles} from './profiles';
import {reminders} from './reminders';
import {report} from './report';
import {result} from './result';
import {songs} from './songs';
import {stickerBook} from './stickerBook';

export const vi: typeof en = {
  common,
  dailyGoal,
  faults,
  games,
  gate,
  goal,
  inputDevice,
  landComplete,
  languageHelp,
  lesson,
  map,
  music,
  parentsHome,
  pause,
  picker,
  plan,
  privacy,
  profiles,
  reminders,
  report,
  result,
  songs,
  stickerBook,
};
