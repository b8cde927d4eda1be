import type { FaceTerminal } from '../ports/face-terminal';
import { formatDecision, parseEvent } from './hikvision-terminal-events';
import { applySettings } from './hikvision-terminal-settings';
import { countUsers, enrollFace, listUserNumbers, removeUsers } from './hikvision-terminal-users';

export function createHikvisionFaceTerminal(): FaceTerminal {
  return {
    applySettings,
    countUsers,
    listUserNumbers,
    enrollFace,
    removeUsers,
    parseEvent,
    formatDecision,
  };
}
