import type { Report } from '@/src/features/accidents/domain/Report';
import { sceneClockHere, sceneDay, sceneOffset, type SceneTime } from '@/src/features/accidents/domain/sceneTime';
import { columns, fact, typed } from '@/src/features/pdf/domain/blocks';
import { html, type Markup } from '@/src/features/pdf/domain/html';
import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';
import type { Translate } from '@/src/infrastructure/localization/keys';
import type { Day } from '@/src/shared/day';

import { yesOrNo } from './lines';

function where({ address, lat, lng }: Report, t: Translate) {
  // With points in every language, since that is what a map's search box takes.
  const position =
    lat !== null && lng !== null && t('report.gps', { position: `${lat.toFixed(5)}, ${lng.toFixed(5)}` });
  const place = typed(address);
  return place ? fact(t('report.where'), place, position) : fact(t('report.where'), position);
}

function injuries({ anyoneHurt, passengers }: Report, t: Translate) {
  // An injury noted later outweighs the first answer at the scene.
  const hurt = passengers.some((person) => person.hurt) || anyoneHurt;
  const answer = yesOrNo(hurt, t);
  return fact(t('report.anyoneHurt'), hurt ? html`<span class="hurt">${answer}</span>` : answer);
}

/** What a reader needs first: when, where, who says so, and whether anyone was hurt. */
export function overview(report: Report, occurredAt: SceneTime, today: Day, { t, format }: Localizer): Markup {
  const clock = `${format.time(sceneClockHere(occurredAt))} (UTC${sceneOffset(occurredAt)})`;
  const facts = [
    fact(t('report.when'), html`${format.day(sceneDay(occurredAt), 'long')}<br />${clock}`),
    where(report, t),
    injuries(report, t),
    fact(t('report.reportedBy'), typed(report.myName)),
    fact(t('report.claimNo'), typed(report.claimNo)),
  ];
  return html`<div class="panel overview">${columns(facts)}</div>
    <p class="label next">${t('report.disclaimer')} ${t('report.preparedOn', { day: format.day(today, 'long') })}</p>`;
}
