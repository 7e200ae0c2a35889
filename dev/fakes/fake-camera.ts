import { useEffect } from 'react';
import { createStore } from 'zustand';

import type { Camera, QrScannerProps } from '@/services/camera';

function createQrScanner(mountedScanners: Set<QrScannerProps>): Camera['QrScanner'] {
  return function QrScanner(props) {
    useEffect(() => {
      mountedScanners.add(props);
      return () => void mountedScanners.delete(props);
    }, [props]);
    return null;
  };
}

/** Draws no preview, and reports a code or a failure on request. */
export class FakeCamera implements Camera {
  private readonly mountedScanners = new Set<QrScannerProps>();
  readonly store = createStore(() => ({ isPermissionDenied: false }));
  readonly QrScanner = createQrScanner(this.mountedScanners);

  async hasPermission(): Promise<boolean> {
    return !this.store.getState().isPermissionDenied;
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  async openSystemSettings(): Promise<void> {
    this.setPermissionDenied(false);
  }

  setPermissionDenied(isPermissionDenied: boolean): void {
    this.store.setState({ isPermissionDenied });
  }

  emitScan(text: string): void {
    this.mountedScanners.forEach(({ onScan }) => onScan(text));
  }

  emitError(): void {
    this.mountedScanners.forEach(({ onError }) => onError());
  }
}
