/** The phone's entry: `App`, handed the phone's own adapters. */
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app/App';
import { phone } from './src/phone';

registerRootComponent(() => createElement(App, { device: phone }));
