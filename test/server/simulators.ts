export { listenOnLoopback } from '../../dev/simulators/listen';
export { RelaySimulator } from '../../dev/simulators/relay-simulator';
export { startSmtpInbox } from '../../dev/simulators/smtp-inbox';
