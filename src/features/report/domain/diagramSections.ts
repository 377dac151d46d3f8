import { MANEUVERS } from '@/src/features/accidents/domain/choices';
import type { Report } from '@/src/features/accidents/domain/Report';
import { drawingMarkup } from '@/src/features/diagrams/domain/drawingMarkup';
import { impactDrawing } from '@/src/features/diagrams/domain/impactDrawing';
import { impactNames } from '@/src/features/diagrams/domain/impactNames';
import { isBlankSketch } from '@/src/features/diagrams/domain/Sketch';
import { sketchDrawing } from '@/src/features/diagrams/domain/sketchDrawing';
import { columns, fact, section, typed } from '@/src/features/pdf/domain/blocks';
import { html, type Markup } from '@/src/features/pdf/domain/html';
import type { Translate } from '@/src/infrastructure/localization/keys';
import type { Colors } from '@/src/infrastructure/theme/tokens';

import { type InvolvedVehicle, involvedVehicles } from './involvedVehicles';
import { letterBadge, line } from './lines';

function vehicleKey(place: number, vehicle: InvolvedVehicle | undefined, t: Translate) {
  const whose = t(place === 0 ? 'report.mine.vehicle' : 'report.theirs.vehicle');
  const name = typed(vehicle?.vehicle) ?? typed(vehicle?.plate);
  return html`<div class="lettered key">${letterBadge(place)} ${fact(whose, name) ?? line(whose)}</div>`;
}

function impactCard(vehicle: InvolvedVehicle, colors: Colors, t: Translate): Markup[] {
  const { place, impacts, condition } = vehicle;
  const maneuvers = MANEUVERS.filter((maneuver) => vehicle.maneuvers.includes(maneuver));
  const items = maneuvers.map((maneuver) => html`<li>${t(`accidents.maneuver.${maneuver}`)}</li>`);
  const facts = [
    fact(
      t('report.field.maneuvers'),
      items.length > 0 &&
        html`<ul>
          ${items}
        </ul>`,
    ),
    fact(t('report.field.impacts'), impactNames(impacts, t).join(' · ')),
    fact(t('report.field.condition'), condition && t(`accidents.condition.${condition}`)),
  ];
  if (!facts.some(Boolean)) return [];
  return [
    html`<div class="impact">
      <div class="spaced">${vehicleKey(place, vehicle, t)} ${facts}</div>
      ${impacts.length > 0 && drawingMarkup(impactDrawing(place, impacts), colors, 0.66)}
    </div>`,
  ];
}

export function impactsSection(report: Report, colors: Colors, t: Translate) {
  const cards = involvedVehicles(report).flatMap((vehicle) => impactCard(vehicle, colors, t));
  const pairs = cards.map((card, index) => index % 2 === 0 && columns([line(card), line(html`${cards[index + 1]}`)]));
  return section(t('report.section.impacts'), pairs);
}

export function sketchSection(report: Report, colors: Colors, t: Translate) {
  const { sketch } = report;
  if (isBlankSketch(sketch)) return null;
  const vehicles = new Map(involvedVehicles(report).map((vehicle) => [vehicle.place, vehicle]));
  const places = sketch.cars.map((car) => car.vehicle).sort((a, b) => a - b);
  return section(t('diagrams.sketch.title'), [
    html`<div class="sketch">
      ${drawingMarkup(sketchDrawing(sketch), colors, 0.9)}
      <div class="spaced">
        ${fact(t('diagrams.sketch.road'), t(`diagrams.roads.${sketch.road}`))}
        ${places.map((place) => vehicleKey(place, vehicles.get(place), t))}
        <p class="label">${t('report.notToScale')} ${places.length > 0 && t('report.noseNote')}</p>
      </div>
    </div>`,
  ]);
}
