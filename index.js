import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { launch } from './src/platform/launch';
import { startUp } from './src/state/ui/startUp.js';

launch({ open: startUp, draw: () => registerRootComponent(App) });
