/** The entry of debug builds on a phone: device services, with an in-memory store account. */
import {registerApp} from '../registerApp.device';
import {createDeviceServices} from '../services/createDeviceServices';
import {createFakeBilling} from './billing.fake';

registerApp(() => ({...createDeviceServices(), billing: createFakeBilling()}));
