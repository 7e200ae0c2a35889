export interface TextSharing {
  copyText(text: string): Promise<void>;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
}
