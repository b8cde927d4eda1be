export interface QuickAction {
  title: string;
  /** An SF Symbol name. Android shows the app's icon. */
  symbol: string;
  /** The route that the action opens. */
  path: string;
}

/** The menu of the app's icon. */
export interface QuickActions {
  setActions: (actions: QuickAction[]) => void;
  /** Also reports, once, the action that launched the app. Returns the unsubscribe function. */
  subscribeToSelection: (listener: (path: string) => void) => () => void;
}
