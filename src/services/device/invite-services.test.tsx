import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { systemCamera } from './system-camera';
import { systemTextSharing } from './system-text-sharing';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

describe('systemCamera', () => {
  it('reports the text of a scanned code', () => {
    const onScan = jest.fn();
    render(<systemCamera.QrScanner onScan={onScan} onError={jest.fn()} />);

    fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'text' });

    expect(onScan).toHaveBeenCalledWith('text');
  });

  it('reads the permission without a prompt', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await systemCamera.hasPermission()).toBe(false);
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('systemTextSharing', () => {
  it('copies to the clipboard', async () => {
    await systemTextSharing.copyText('text');

    expect(setStringAsync).toHaveBeenCalledWith('text');
  });

  it('shares as a message, which both platforms accept', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await systemTextSharing.shareText('text');

    expect(Share.share).toHaveBeenCalledWith({ message: 'text' });
  });
});
