import { SIMULATED_CONNECTIONS, type SimulatedDevice } from '../../dev/simulators/connections';
import { createSimulator } from '../../dev/simulators/create-simulator';

export { listenOnLoopback } from '../../dev/simulators/listen';
export { RelaySimulator } from '../../dev/simulators/relay-simulator';
export { startSmtpInbox } from '../../dev/simulators/smtp-inbox';
export { SIMULATED_CONNECTIONS };

export function startSimulator(device: SimulatedDevice) {
  return createSimulator(SIMULATED_CONNECTIONS[device]).start();
}
