import { createBrowserDependencies } from './adapters/browser-dependencies';
import { startGateUnit } from './start-gate-unit';

startGateUnit(createBrowserDependencies());
