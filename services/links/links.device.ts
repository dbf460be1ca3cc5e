import {Linking} from 'react-native';
import type {LinkService} from './LinkService';

export const deviceLinks: LinkService = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
