import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {KeepAwakeService} from './KeepAwakeService';

export const deviceKeepAwake: KeepAwakeService = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};
