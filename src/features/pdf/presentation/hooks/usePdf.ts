import { useEffect, useEffectEvent, useState } from 'react';

import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { vaultContext } from '@/src/infrastructure/vault/Services';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';
import type { VaultContext } from '@/src/infrastructure/vault/Vault';
import { type Problem, toProblem } from '@/src/shared/problem';

import { type PdfFile, printPdf } from '../../application/printPdf';
import type { PdfDocument } from '../../domain/PdfDocument';

/** A ready PDF keeps what its composer said about it, but not the body, which can hold megabytes of photos. */
export type Pdf<Composed extends PdfDocument = PdfDocument> =
  | { status: 'printing' }
  | { status: 'failed'; problem: Problem; retry(): void }
  | { status: 'ready'; file: PdfFile; about: Omit<Composed, 'body'> };

/** Prints afresh on mount, and removes the file on unmount. */
export function usePdf<Composed extends PdfDocument>(
  compose: (context: VaultContext, localizer: Localizer) => Promise<Composed>,
): Pdf<Composed> {
  const services = useServices();
  const localizer = useLocalizer();
  const [attempt, setAttempt] = useState(0);
  const [pdf, setPdf] = useState<Pdf<Composed>>({ status: 'printing' });

  const make = useEffectEvent(async (closed: AbortSignal) => {
    const document = await compose(await vaultContext(services), localizer);
    const { body, ...about } = document;
    return { about, file: await printPdf(services.device, localizer, document, closed) };
  });

  useEffect(() => {
    const preview = new AbortController();
    function retry() {
      setPdf({ status: 'printing' });
      setAttempt(attempt + 1);
    }
    make(preview.signal).then(
      ({ file, about }) => file && setPdf({ status: 'ready', file, about }),
      (error: unknown) => setPdf({ status: 'failed', problem: toProblem(error, 'pdf.printFailed'), retry }),
    );
    return () => preview.abort();
  }, [attempt]);

  return pdf;
}
