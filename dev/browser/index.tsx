import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { HOST } from '../addresses';
import { startEmulatedFirebase } from '../app/emulated-firebase';
import { browser } from './device';
import './page.css';

startEmulatedFirebase(HOST, browser.signInPersistence);

createRoot(document.getElementById('root')!).render(<App device={browser} />);
