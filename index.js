import './src/platform/native/polyfills';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {nativePlatform} from './src/platform/native/nativePlatform';

function NativeApp() {
  return <App platform={nativePlatform} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
