import type { Party } from '@/src/features/accidents/domain/Party';
import { flowingSection, paragraph, typed } from '@/src/features/pdf/domain/blocks';
import { html } from '@/src/features/pdf/domain/html';
import type { Translate } from '@/src/infrastructure/localization/keys';

import { line, strongLine } from './lines';

/** Anything shorter stays on one page with its speaker. */
const LONG_ACCOUNT = 600;

function personEntry(person: Party, isFirst: boolean, t: Translate) {
  const account = person.statement || person.injuries;
  const details = [
    typed(person.phone),
    person.involvement && t(`accidents.involvement.${person.involvement}`),
    person.hurt && html`<span class="strong hurt">${t('report.hurt')}</span>`,
    person.hurt === false && t('report.notHurt'),
  ];
  // The first entry never moves on by itself, which would leave the heading behind.
  const isLong = account.length > LONG_ACCOUNT;
  return html`<div class="entry ${!isFirst && !isLong && 'whole'}">
    <div class="person whole ${!isFirst && isLong && 'lead-in'}">
      ${strongLine(typed(person.name))} ${details.map(line)}
    </div>
    ${paragraph(account)}
  </div>`;
}

export const peopleSection = (title: string, people: Party[], t: Translate) =>
  flowingSection(
    title,
    people.map((person, index) => personEntry(person, index === 0, t)),
  );
