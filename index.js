import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { createStore } from './app/store';

const store = createStore();

registerRootComponent(() => createElement(App, { store }));
