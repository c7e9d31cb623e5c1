import { AppRegistry, Platform } from 'react-native';
import { App } from '../../App';
import { name } from '../../app.json';
import { phone } from '../../src/device/phone';
import { showPushes } from '../../src/services';
import { HOST, PORTS } from '../addresses';
import { startEmulatedFirebase } from '../app/emulated-firebase';
import { localPush } from '../stand-ins/local-push';
import { phoneMedia } from './local-media';

// Android's emulator knows the developer's machine by this address.
const host = Platform.OS === 'android' ? '10.0.2.2' : HOST;

startEmulatedFirebase(host, phone.signInPersistence);

const desk = `http://${host}:${PORTS.desk}`;
const vendors = { push: localPush(desk), media: phoneMedia(desk) };
showPushes(vendors.push, phone.notifications);

// The stand-in gateway gives its address as this machine knows it.
const device = {
  ...phone,
  openPaymentWindow: (url: string) =>
    phone.openPaymentWindow(url.replace(HOST, host)),
};

const Seatglow = () => <App device={device} vendors={vendors} />;

AppRegistry.registerComponent(name, () => Seatglow);
