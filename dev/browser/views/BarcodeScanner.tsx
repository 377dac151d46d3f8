import './views.css';

import { useEffect, useEffectEvent, useState } from 'react';

import type { BarcodeScannerProps } from '@/src/infrastructure/device/views';

import { chooseFiles } from '../browserFiles';
import { readBarcode } from './readBarcode';

const FRAME_MS = 150;

export function BarcodeScanner({ subject, torch, onScan, onError }: BarcodeScannerProps) {
  const [inView, setInView] = useState<{ payload: string | null }>();
  const report = useEffectEvent(onScan);

  // A real scanner reports a code on every frame for as long as it stays in view.
  useEffect(() => {
    const payload = inView?.payload;
    if (!payload) return;
    const frames = setInterval(() => report(payload), FRAME_MS);
    return () => clearInterval(frames);
  }, [inView]);

  async function holdUpPicture() {
    const [picture] = await chooseFiles('image/png,image/jpeg');
    if (picture) await readBarcode(picture, subject).then((payload) => setInView({ payload }), onError);
  }

  return (
    <div className="scanner-view" data-torch={torch}>
      <button onClick={holdUpPicture}>Hold up a picture</button>
      {inView?.payload === null && <p>No such barcode is in that picture.</p>}
    </div>
  );
}
