import { createBrowserDependencies } from './adapters/browser-dependencies';
import { keepScreenAwake } from './adapters/wake-lock';
import { startGateUnit } from './start-gate-unit';

keepScreenAwake();
startGateUnit(createBrowserDependencies());
