import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { backgroundTask } from './app/services/backgroundTask';
import { startServiceWorker } from './app/services/serviceWorker';
import { createStore } from './app/store';
import { checkForAlerts } from './app/store/alertFeed';

const store = createStore();

backgroundTask.define(() => checkForAlerts(store));
startServiceWorker();

registerRootComponent(() => createElement(App, { store }));
