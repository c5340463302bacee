import { useEffect } from 'react';

import type { ScannerPreviewProps, ScannerService } from '../../src/services/scanner';

/** Shows no picture. Text that is pasted into the page counts as a scanned QR code. */
function PastePreview({ onScan }: ScannerPreviewProps) {
  useEffect(() => {
    const scanPastedText = (event: ClipboardEvent) =>
      onScan(event.clipboardData?.getData('text') ?? '');
    document.addEventListener('paste', scanPastedText);
    return () => document.removeEventListener('paste', scanPastedText);
  }, [onScan]);

  return null;
}

async function checkPermission(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state !== 'denied';
}

export const browserScanner: ScannerService = {
  requestPermission: checkPermission,
  checkPermission,
  Preview: PastePreview,
};
