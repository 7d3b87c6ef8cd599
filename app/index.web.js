import { AppRegistry } from 'react-native';
import { App } from './App';
import app from './app.json';
import { browserDevice } from './src/services/device/browser';
import './src/services/device/browser/page.css';

AppRegistry.registerComponent(app.name, () => App);
AppRegistry.runApplication(app.name, {
  rootTag: document.getElementById('root'),
  initialProps: { device: browserDevice },
});

if (!__DEV__) {
  // Browsers offer service workers only on HTTPS and localhost.
  window.addEventListener('load', () =>
    navigator.serviceWorker?.register('/app/service-worker.js'),
  );
}
