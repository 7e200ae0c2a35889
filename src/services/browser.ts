export interface Browser {
  /** Opens `url` in the in-app browser. */
  openUrl(url: string): Promise<void>;
  /** Opens `url` in the installed app that handles it, or else in the system's browser. */
  openExternalUrl(url: string): Promise<void>;
}
