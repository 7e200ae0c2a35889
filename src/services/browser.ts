export interface Browser {
  openUrl(url: string): Promise<void>;
}
