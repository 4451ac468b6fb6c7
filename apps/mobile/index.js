// First, because uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { featureFlags } from 'react-native-screens';
import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeDevice } from './src/device/native';

// Before Android 15 the keyboard resizes the window. Screens would take that for a rotation,
// and lay themselves out one header too tall.
featureFlags.experiment.androidResetScreenShadowStateOnOrientationChangeEnabled = false;

/** @returns {import('react').ReactElement} */
function PhoneApp() {
	return <App device={nativeDevice} serverUrl={process.env.QUORATE_SERVER_URL} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
