import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { startUp } from './src/state/startUp.js';

startUp();
registerRootComponent(App);
