import './views.css';

import { useEffect, useEffectEvent, useRef } from 'react';

import type { PdfViewProps } from '@/src/infrastructure/device/views';

import { drawPdf } from './drawPdf';

export function PdfView({ uri, label, onLoad, onError }: PdfViewProps) {
  const pages = useRef<HTMLDivElement>(null);
  const fail = useEffectEvent(onError);
  const addPage = useEffectEvent((page: HTMLCanvasElement) => {
    pages.current?.append(page);
    if (pages.current?.childElementCount === 1) onLoad();
  });

  useEffect(() => {
    const drawing = new AbortController();
    drawPdf(uri, drawing.signal, (page) => addPage(page)).catch(() => drawing.signal.aborted || fail());
    return () => drawing.abort();
  }, [uri]);

  return <div key={uri} ref={pages} className="pdf-view" role="document" aria-label={label} tabIndex={0} />;
}
