import iconFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { messageOf } from '../src/rules/faults';
import './longPress';
import { createBrowserPlatform } from './platform';
import { FirstVisit, wantsSamples } from './samples/FirstVisit';

const icons = new FontFace('Ionicons', `url(${iconFont})`);
document.fonts.add(icons);

const root = createRoot(document.getElementById('root') ?? document.body);

async function start() {
  const [platform] = await Promise.all([createBrowserPlatform(), icons.load()]);
  const isFirstVisit = await wantsSamples(platform.keyValues);
  root.render(<App platform={platform}>{isFirstVisit && <FirstVisit />}</App>);
}

start().catch(error => root.render(<p role="alert">{messageOf(error)}</p>));
