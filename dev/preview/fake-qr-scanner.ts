import type { QrScannerProps } from '@homeward/mobile/src/ports/qr-scanner';
import { useEffect } from 'react';
import { z } from 'zod';

const messageSchema = z.object({ scannedText: z.string() });

/** Decodes the text that the control panel or a test posts to the window. */
export function FakeQrScanner({ isActive, onDecode }: QrScannerProps): null {
  useEffect(() => {
    function handleMessage(event: MessageEvent): void {
      const { data: message } = messageSchema.safeParse(event.data);
      if (message && isActive) onDecode(message.scannedText);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [isActive, onDecode]);
  return null;
}
