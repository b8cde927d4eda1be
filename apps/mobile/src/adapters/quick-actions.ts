import { addListener, initial as launchAction, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';
import type { QuickActions } from '../ports/quick-actions';

export function createNativeQuickActions(): QuickActions {
  let unreportedPath = launchAction?.id;

  return {
    setActions(actions) {
      const items = actions.map(({ title, symbol, path }) => ({
        id: path,
        title,
        icon: Platform.OS === 'ios' ? `symbol:${symbol}` : 'ic_launcher',
      }));
      // Some Android launchers have no shortcut menu.
      setItems(items).catch(() => undefined);
    },
    subscribeToSelection(listener) {
      if (unreportedPath) listener(unreportedPath);
      unreportedPath = undefined;
      const subscription = addListener((action) => listener(action.id));
      return () => subscription.remove();
    },
  };
}
