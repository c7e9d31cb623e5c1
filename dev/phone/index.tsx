import { AppRegistry, Platform } from 'react-native';
import { App } from '../../App';
import { name } from '../../app.json';
import { phone } from '../../src/device/phone';
import { HOST } from '../addresses';
import { startEmulatedFirebase } from '../app/emulated-firebase';

// Android's emulator knows the developer's machine by this address.
const host = Platform.OS === 'android' ? '10.0.2.2' : HOST;

startEmulatedFirebase(host, phone.signInPersistence);

const Seatglow = () => <App device={phone} />;

AppRegistry.registerComponent(name, () => Seatglow);
