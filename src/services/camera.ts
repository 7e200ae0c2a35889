import type { ComponentType } from 'react';

export interface QrScannerProps {
  /** Called many times a second while a code is in view. */
  onScan: (text: string) => void;
  /** Called if the camera cannot start. */
  onError: () => void;
}

export interface Camera {
  /** The live preview. It fills its parent and needs the permission. */
  QrScanner: ComponentType<QrScannerProps>;
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it can, and returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
