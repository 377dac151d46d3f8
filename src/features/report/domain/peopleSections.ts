import type { Party } from '@/src/features/accidents/domain/Party';
import { flowingSection, paragraph, typed } from '@/src/features/pdf/domain/blocks';
import { type Content, html } from '@/src/features/pdf/domain/html';
import type { Translate } from '@/src/infrastructure/localization/keys';

import { line, strongLine } from './lines';

/** Anything shorter stays on one page with its speaker. */
const LONG_ACCOUNT = 600;

function personEntry({ name, phone }: Party, details: Content[], account: string) {
  const isLong = account.length > LONG_ACCOUNT;
  return html`<div class="entry ${!isLong && 'whole'}">
    <div class="person whole ${isLong && 'lead-in'}">
      ${[strongLine(typed(name)), [typed(phone), ...details].map(line)]}
    </div>
    ${paragraph(account)}
  </div>`;
}

export const passengersSection = (passengers: Party[], t: Translate) =>
  flowingSection(
    t('report.section.passengers'),
    passengers.map((person) =>
      personEntry(
        person,
        [
          person.involvement && t(`accidents.involvement.${person.involvement}`),
          person.hurt && html`<span class="strong hurt">${t('report.hurt')}</span>`,
          person.hurt === false && t('report.notHurt'),
        ],
        person.injuries,
      ),
    ),
  );

export const witnessesSection = (witnesses: Party[], t: Translate) =>
  flowingSection(
    t('report.section.witnesses'),
    witnesses.map((witness) => personEntry(witness, [], witness.statement)),
  );
