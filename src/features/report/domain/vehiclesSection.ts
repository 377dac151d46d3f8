import type { Report } from '@/src/features/accidents/domain/Report';
import { paragraph, section, typed } from '@/src/features/pdf/domain/blocks';
import { type Content, html } from '@/src/features/pdf/domain/html';
import type { Translate } from '@/src/infrastructure/localization/keys';

import { type InvolvedVehicle, involvedVehicles } from './involvedVehicles';
import { labeledLine, letterBadge, line, stack, strongLine } from './lines';

const cell = (label: string, lines: Content[]) =>
  lines.some(Boolean) && stack([html`<div class="label">${label}</div>`, lines]);

function vehicleRow(vehicle: InvolvedVehicle, t: Translate) {
  const whose = vehicle.place === 0 ? 'mine' : 'theirs';
  const name = typed(vehicle.name);
  const cells = [
    cell(t(`report.${whose}.driver`), [
      strongLine(name),
      strongLine(vehicle.leftScene && t(name ? 'report.leftScene' : 'report.unknownLeftScene')),
      line(typed(vehicle.phone)),
      line(typed(vehicle.email)),
      line(typed(vehicle.address)),
      labeledLine(t('report.field.licenseNo'), vehicle.licenseNo),
    ]),
    cell(t(`report.${whose}.vehicle`), [
      strongLine(typed(vehicle.vehicle)),
      labeledLine(t('report.field.plate'), vehicle.plate),
      labeledLine(t('report.field.color'), vehicle.color),
      labeledLine(t('report.field.vin'), vehicle.vin),
      labeledLine(t('report.field.owner'), vehicle.owner),
    ]),
    cell(t(`report.${whose}.insurance`), [
      strongLine(typed(vehicle.insurer)),
      labeledLine(t('report.field.policyNo'), vehicle.policyNo),
      labeledLine(t('report.field.claimsPhone'), vehicle.claimsPhone),
    ]),
  ];
  if (!cells.some(Boolean)) return null;
  // A blank cell keeps its place, so that the columns line up from one vehicle to the next.
  return html`<div class="entry lettered">
    ${letterBadge(vehicle.place)}
    <div class="columns">${cells.map((content) => content || html`<div></div>`)}</div>
  </div>`;
}

export function vehiclesSection(report: Report, t: Translate) {
  const details = cell(t('report.otherVehicleDetails'), [paragraph(report.otherVehicleText)]);
  return section(t('report.section.vehicles'), [
    ...involvedVehicles(report).map((vehicle) => vehicleRow(vehicle, t)),
    details && html`<div class="entry">${details}</div>`,
  ]);
}
