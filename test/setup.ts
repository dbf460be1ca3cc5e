import {Dimensions} from 'react-native';
import {setUpTests} from 'react-native-reanimated';

setUpTests();

const PHONE_WINDOW = {width: 844, height: 390, scale: 2, fontScale: 1};
Dimensions.set({window: PHONE_WINDOW, screen: PHONE_WINDOW});
