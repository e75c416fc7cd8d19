export type AppearanceAdapter = {
  /** Set the scheme of the pickers, dialogs and menus that the system draws for the app. */
  setColorScheme: (scheme: 'system' | 'light' | 'dark') => void;
};
