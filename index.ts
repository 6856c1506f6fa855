import { AppRegistry } from 'react-native';
import App from '@app/index';
import { name } from './app.json';

AppRegistry.registerComponent(name, () => App);
