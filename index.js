import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './lib/platform/createNativeServices';
import {registerNotificationHandlers} from './lib/platform/reminder';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => Root);
