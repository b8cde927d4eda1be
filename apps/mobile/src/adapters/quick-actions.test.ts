import { setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';
import { createNativeQuickActions } from './quick-actions';

jest.mock('expo-quick-actions', () => ({
  initial: { id: '/doors' },
  addListener: jest.fn(),
  setItems: jest.fn().mockResolvedValue(),
}));

const EXPECTED_ICON = Platform.select({ android: 'ic_launcher', ios: 'symbol:key' });

it('reports the action that launched the app only once', () => {
  const quickActions = createNativeQuickActions();
  const listener = jest.fn();

  quickActions.subscribeToSelection(listener);
  quickActions.subscribeToSelection(listener);

  expect(listener.mock.calls).toEqual([['/doors']]);
});

it("gives an action the platform's icon", () => {
  createNativeQuickActions().setActions([{ title: 'Open', symbol: 'key', path: '/doors' }]);

  expect(setItems).toHaveBeenCalledWith([{ id: '/doors', title: 'Open', icon: EXPECTED_ICON }]);
});
