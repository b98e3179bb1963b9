import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from './App';
import type { Services } from './shared/services/services';

export const registerApp = (services: Services) => {
  const Root = () => <App services={services} />;

  AppRegistry.registerComponent(name, () => Root);
};
