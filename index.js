import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Console } from './app/Console';
import { createStore } from './app/store';

const store = createStore();

registerRootComponent(() => createElement(Console, { store }));
