export interface Links {
  /** Reports the link that launched the app, if any, and each later one. Returns a function that unsubscribes. */
  subscribe: (onLink: (url: string) => void) => () => void;
  /** Rejects if no app can open `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Opens the switch for all location services or, where no app may do that, this app's page. */
  openLocationSettings: () => Promise<void>;
}
