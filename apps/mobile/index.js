// First, because uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeDevice } from './src/device/native';

/** @returns {import('react').ReactElement} */
function PhoneApp() {
	return <App device={nativeDevice} serverUrl={process.env.QUORATE_SERVER_URL} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
