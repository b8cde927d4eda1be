import { format } from 'node:util';
import { AppState } from 'react-native';

const consoleProblems: string[] = [];

beforeEach(() => {
  AppState.currentState = 'active';
  for (const level of ['warn', 'error'] as const) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleProblems.push(format(...args)));
  }
});

afterEach(() => {
  if (consoleProblems.length > 0) throw new Error(consoleProblems.splice(0).join('\n\n'));
});
