export interface Links {
  /** Reports the link that launched the app, if any, and each later one. Returns a function that unsubscribes. */
  subscribe: (onLink: (url: string) => void) => () => void;
  /** Rejects if no app can open `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}
