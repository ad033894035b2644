import { registerRootComponent } from 'expo';
import { App } from './App';
import { createDevicePlatform } from './src/platform/device';

const platform = createDevicePlatform();

registerRootComponent(() => <App platform={platform} />);
