import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import './src/backgroundTasks';
import { API_URL } from './src/config/environment';
import { productionServices } from './src/productionServices';

if (!API_URL) throw new Error('API_URL was not set when this app was built');

registerRootComponent(() => createElement(App, { services: productionServices }));
