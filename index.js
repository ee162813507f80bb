import 'services/phone/polyfills';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { connectToProject } from 'services/phone/firebase';
import { createPhoneServices } from 'services/phone/services';
import { App } from './App';
import { name } from './app.json';

const services = createPhoneServices({
  billing: null,
  connection: connectToProject(),
});

AppRegistry.registerComponent(
  name,
  () => () => createElement(App, { services }),
);
