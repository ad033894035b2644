import iconFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { messageOf } from '../src/rules/faults';
import { createBrowserPlatform } from './platform';

const icons = new FontFace('Ionicons', `url(${iconFont})`);
document.fonts.add(icons);

const root = createRoot(document.getElementById('root') ?? document.body);

Promise.all([createBrowserPlatform(), icons.load()]).then(
  ([platform]) => root.render(<App platform={platform} />),
  error => root.render(<p role="alert">{messageOf(error)}</p>),
);
