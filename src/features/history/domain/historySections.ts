import { costOf, type Service } from '@/src/features/maintenance/domain/LogEntry';
import { totalsOf } from '@/src/features/maintenance/domain/spending';
import { columns, fact, flowingSection, section, typed } from '@/src/features/pdf/domain/blocks';
import { html } from '@/src/features/pdf/domain/html';
import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';

import type { History, PrintedReceipt } from './History';

export function vehiclePanel({ vehicle, mileage, serviceCount }: History, { t, format }: Localizer) {
  const facts = [
    fact(t('history.pdf.plate'), typed(vehicle.plate)),
    fact(t('history.pdf.vin'), typed(vehicle.vin)),
    fact(t('maintenance.mileage.current'), mileage !== null && format.distance(mileage, vehicle.unit)),
    fact(t('history.pdf.count'), format.number(serviceCount)),
  ];
  return html`<div class="panel">${columns(facts)}</div>`;
}

export function servicesSection(
  { vehicle, services, serviceCount }: History,
  receipts: PrintedReceipt[],
  { t, format }: Localizer,
) {
  const totals = totalsOf(services.flatMap((service) => costOf(service) ?? []));
  const hasCosts = totals.length > 0;
  const hasShops = services.some(({ shop }) => shop);
  const leftOut = serviceCount - services.length;

  function row(service: Service) {
    const cost = costOf(service);
    const numbers = receipts.filter(({ serviceId }) => serviceId === service.id).map(({ number }) => number);
    const references =
      numbers.length > 0 && t('history.pdf.receiptNumbers', { count: numbers.length, numbers: numbers.join(', ') });
    return html`<tr>
      <td class="tight">${format.day(service.date)}</td>
      <td class="tight number">${service.odometer !== null && format.distance(service.odometer, vehicle.unit)}</td>
      <td>
        <div class="strong">${typed(service.serviceType)}</div>
        <div class="quiet">${typed(service.notes)}</div>
        <div class="label">${references}</div>
      </td>
      ${hasShops && html`<td class="shop">${typed(service.shop)}</td>`}
      ${hasCosts && html`<td class="tight number">${cost && format.money(cost)}</td>`}
    </tr>`;
  }

  const table = html`<table>
    <thead>
      <tr class="label">
        <th>${t('maintenance.fields.date')}</th>
        <th class="tight number">${t('maintenance.fields.odometer')}</th>
        <th>${t('history.pdf.work')}</th>
        ${hasShops && html`<th>${t('maintenance.fields.shop')}</th>`}
        ${hasCosts && html`<th class="tight number">${t('maintenance.fields.cost')}</th>`}
      </tr>
    </thead>
    <tbody>
      ${services.map(row)}
    </tbody>
  </table>`;

  return flowingSection(t('history.pdf.services'), [
    table,
    ...totals.map(
      (total) => html`<p class="strong number">${t('history.pdf.total', { amount: format.money(total) })}</p>`,
    ),
    leftOut > 0 && html`<p class="quiet">${t('history.leftOut.services', { count: leftOut })}</p>`,
  ]);
}

/** Two to a row, which leaves their print large enough to read. */
export function receiptsSection(
  services: Service[],
  receipts: PrintedReceipt[],
  leftOut: number,
  { t, format }: Localizer,
) {
  function figure(receipt: PrintedReceipt | undefined) {
    const service = services.find(({ id }) => id === receipt?.serviceId);
    if (!receipt || !service) return html`<div></div>`;
    return html`<figure class="receipt">
      <div class="frame">
        ${receipt.source ? html`<img src="${receipt.source}" alt="" />` : html`<p>${t('pdf.damagedPhoto')}</p>`}
      </div>
      <figcaption>
        <span class="strong">${t('history.pdf.receiptNumbers', { count: 1, numbers: receipt.number })}</span> ·
        ${format.day(service.date)} · ${typed(service.serviceType)}
      </figcaption>
    </figure>`;
  }

  return section(t('history.parts.receipts.title'), [
    ...receipts.map((receipt, index) => index % 2 === 0 && columns([figure(receipt), figure(receipts[index + 1])])),
    leftOut > 0 && html`<p class="quiet">${t('history.leftOut.receipts', { count: leftOut })}</p>`,
  ]);
}
