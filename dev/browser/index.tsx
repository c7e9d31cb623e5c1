import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { showPushes } from '../../src/services';
import { HOST, originOf } from '../addresses';
import { signedInId, startEmulatedFirebase } from '../app/emulated-firebase';
import { localMedia } from '../stand-ins/local-media';
import { localPush } from '../stand-ins/local-push';
import { browser } from './device';
import './page.css';
import { uploadWithProgress } from './upload';

startEmulatedFirebase(HOST, browser.signInPersistence);

const desk = originOf('desk');
const vendors = {
  push: localPush(desk),
  media: localMedia(desk, signedInId, uploadWithProgress),
};
showPushes(vendors.push, browser.notifications);

createRoot(document.getElementById('root')!).render(
  <App device={browser} vendors={vendors} />,
);
