import { readPrintCopy } from '@/src/features/pdf/application/readPrintCopy';
import { html } from '@/src/features/pdf/domain/html';
import type { PdfDocument } from '@/src/features/pdf/domain/PdfDocument';
import { vehicleDescription } from '@/src/features/vehicles/domain/Vehicle';
import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';
import type { Vault, VaultContext } from '@/src/infrastructure/vault/Vault';
import { dayOf } from '@/src/shared/day';

import { readHistory } from '../data/historyRepository';
import {
  type HistoryParts,
  MOST_RECEIPT_BYTES,
  printableServices,
  type PrintedReceipt,
  type Receipt,
} from '../domain/History';
import { receiptsSection, servicesSection, vehiclePanel } from '../domain/historySections';
import { historyStyles } from './historyStyles';

export interface HistoryDocument extends PdfDocument {
  /** How many of each are missing from the file. */
  leftOut: { services: number; receipts: number; damaged: number };
}

const BYTES_A_BASE64_CHARACTER = 3 / 4;

/** One at a time, so that no more is decrypted than fits. */
async function readWhatFits(vault: Vault, receipts: Receipt[]): Promise<PrintedReceipt[]> {
  const printed: PrintedReceipt[] = [];
  let bytes = 0;
  for (const receipt of receipts) {
    const source = await readPrintCopy(vault, receipt);
    bytes += (source?.length ?? 0) * BYTES_A_BASE64_CHARACTER;
    if (bytes > MOST_RECEIPT_BYTES) break;
    printed.push({ ...receipt, source, number: printed.length + 1 });
  }
  return printed;
}

export async function composeHistory(
  { device, vault }: VaultContext,
  localizer: Localizer,
  { vehicleId, parts }: { vehicleId: string; parts: HistoryParts },
): Promise<HistoryDocument> {
  const { t, format } = localizer;
  const today = dayOf(device.clock.now());
  const { receipts: attached, ...stored } = await vault.read((sql) => readHistory(sql, vehicleId));
  const history = { ...stored, services: printableServices(stored.services, parts) };
  const { vehicle, services } = history;
  const printedIds = new Set<string | null>(services.map(({ id }) => id));
  const wanted = parts.receipts ? attached.filter(({ serviceId }) => printedIds.has(serviceId)) : [];
  const receipts = await readWhatFits(vault, wanted);
  const leftOut = {
    services: history.serviceCount - services.length,
    receipts: wanted.length - receipts.length,
    damaged: receipts.filter(({ source }) => !source).length,
  };

  return {
    nameParts: [t('history.title'), vehicle.plate, today],
    title: t('history.title'),
    // Not the nickname, which can name a person.
    subtitle: vehicle.make || vehicle.model ? vehicleDescription(vehicle) : vehicle.plate,
    styles: historyStyles,
    body: [
      vehiclePanel(history, localizer),
      html`<p class="label next">${t('history.pdf.source', { date: format.day(today, 'long') })}</p>`,
      servicesSection(history, receipts, localizer),
      receiptsSection(services, receipts, leftOut.receipts, localizer),
    ],
    leftOut,
  };
}
