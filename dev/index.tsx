import { createApp } from '@/app/createApp';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { DevPanel } from './panel/DevPanel';
import './panel/phoneWindow';
import { controlStore } from './standIns/controlStore';
import { devServices, tracker } from './standIns/devServices';

declare global {
  /** The panel's controls, for the browser tests and benchmarks. */
  var paceoutDev: { controlStore: typeof controlStore; tracker: typeof tracker };
}
globalThis.paceoutDev = { controlStore, tracker };

const App = createApp(devServices);

function DevPage(): ReactNode {
  return (
    <div id="page">
      <main id="phone">
        <App />
      </main>
      <DevPanel />
    </div>
  );
}

registerRootComponent(DevPage);
