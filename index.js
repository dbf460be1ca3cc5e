import {registerApp} from './registerApp.device';
import {createDeviceServices} from './services/createDeviceServices';

registerApp(createDeviceServices);
