import type { ComponentType } from 'react';

export interface ScannerPreviewProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a QR code is in view. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface ScannerService {
  /** Asks for the camera unless the user has decided already. Resolves to whether it is allowed. */
  requestPermission(): Promise<boolean>;
  checkPermission(): Promise<boolean>;
  /** Fills its parent with the camera's picture. */
  Preview: ComponentType<ScannerPreviewProps>;
}
