import { FieldFrame } from '@/components/form/FieldFrame';
import { TextInputBox } from '@/components/form/TextInputBox';
import { Card } from '@/components/ui/Card';
import type { Choice } from '@/components/ui/Choice';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { FUEL_UNITS } from '@/src/features/maintenance/domain/LogEntry';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { DISTANCE_UNITS } from '@/src/shared/distance';

import type { Preview } from '../../application/ImportFlow';
import type { Answers } from '../../domain/Answers';
import { chosenCurrency, currencyText } from '../../domain/ImportPlan';
import { excerpt } from '../wording';

interface QuestionProps<Value extends string> {
  label: string;
  options: Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

function Question<Value extends string>({ value, ...props }: QuestionProps<Value>) {
  return (
    <FieldFrame label={props.label} required={!value}>
      <ChoiceChips<Value> {...props} value={value ?? null} />
    </FieldFrame>
  );
}

interface FileQuestionsProps {
  preview: Preview;
  answers: Answers;
  onAnswer(changes: Answers): void;
}

/** Only what the file leaves open. Units and currency come with a suggestion; dates and decimals never do. */
export function FileQuestions({ preview: { history, plan, setting }, answers, onAnswer }: FileQuestionsProps) {
  const { t, format } = useLocalizer();
  const { dateOrder, decimalSign, unit, fuelUnit, currencyMarks } = history.questions;
  if (!dateOrder && !decimalSign && !unit && !fuelUnit && currencyMarks.size === 0) return null;
  const hasComma = /\d,\d/.test(decimalSign?.example ?? '');
  const fuelUnits = FUEL_UNITS.filter((option) => fuelUnit !== 'gallon' || option.endsWith('Gal'));

  return (
    <>
      <SectionHeading title={t('transfer.questions.title')} />
      <Card>
        {dateOrder && (
          <Question
            label={t('transfer.questions.dateOrder', { value: excerpt(dateOrder.example) })}
            options={dateOrder.options.map(({ order, day }) => ({ value: order, label: format.day(day) }))}
            value={answers.dateOrder}
            onChange={(chosen) => onAnswer({ dateOrder: chosen })}
          />
        )}
        {decimalSign && (
          <Question
            label={t('transfer.questions.decimalSign', { value: excerpt(decimalSign.example) })}
            options={[
              { value: hasComma ? '.' : ',', label: t('transfer.questions.thousands') },
              { value: hasComma ? ',' : '.', label: t('transfer.questions.decimals') },
            ]}
            value={answers.decimalSign}
            onChange={(chosen) => onAnswer({ decimalSign: chosen })}
          />
        )}
        {unit && (
          <Question
            label={t('vehicles.form.unit')}
            options={DISTANCE_UNITS.map((value) => ({ value, label: t(`vehicles.form.${value}`) }))}
            value={answers.unit ?? plan.units.unit}
            onChange={(chosen) => onAnswer({ unit: chosen })}
          />
        )}
        {fuelUnit && (
          <Question
            label={t('transfer.roles.fuelUnit')}
            options={fuelUnits.map((value) => ({ value, label: t(`maintenance.fuel.units.${value}`) }))}
            value={answers.fuelUnit ?? plan.units.fuelUnit}
            onChange={(chosen) => onAnswer({ fuelUnit: chosen })}
          />
        )}
        {[...currencyMarks].map((mark) => {
          const label = mark
            ? t('transfer.questions.currencyOf', { sign: excerpt(mark) })
            : t('transfer.roles.currency');
          const value = currencyText(mark, answers, setting);
          const invalid = !chosenCurrency(mark, answers, setting);
          return (
            <FieldFrame key={mark} label={label} error={invalid ? t('maintenance.errors.currency') : undefined}>
              <TextInputBox
                label={label}
                keyboard="code"
                selectTextOnFocus
                invalid={invalid}
                value={value}
                onChangeText={(text) => onAnswer({ currencies: { ...answers.currencies, [mark]: text } })}
              />
            </FieldFrame>
          );
        })}
      </Card>
    </>
  );
}
