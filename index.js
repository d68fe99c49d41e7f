import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { nativePlatformServices } from './src/core/platform/native/nativePlatformServices';

function Root() {
  return <App platformServices={nativePlatformServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
