import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../App';
import type { Platform } from '../platform';
import { createServices } from '../services';

/** Starts the services outside React, because a ring can launch the app with no screen. */
export function registerApp(platform: Platform): void {
  const services = createServices(platform);

  function Root(): ReactElement {
    return <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
