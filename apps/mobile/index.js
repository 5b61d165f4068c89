// First, because uuid reads the global `crypto` that this provides.
import 'react-native-get-random-values';

import { AppRegistry, Platform } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createPhoneDevice } from './src/native/phone';

// Inlined by Babel. Metro refuses to make a release bundle without them.
let apiUrl = process.env.WINGLINE_API_URL;
let providerName = process.env.WINGLINE_AI_PROVIDER;

if (__DEV__) {
  // The Android emulator reaches the computer's loopback at 10.0.2.2.
  apiUrl ||= `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:8787`;
  providerName ||= 'the development model';
}

const device = createPhoneDevice();

function PhoneApp() {
  return <App device={device} apiUrl={apiUrl} providerName={providerName} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
