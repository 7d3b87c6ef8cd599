import 'intl-pluralrules';
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import app from './app.json';
import { phoneDevice } from './src/services/device/phone';

const PhoneApp = () => <App device={phoneDevice} />;

AppRegistry.registerComponent(app.name, () => PhoneApp);
