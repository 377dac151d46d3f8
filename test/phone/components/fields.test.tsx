import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod/v3';

import { DayField } from '@/components/form/DayField';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { Button } from '@/components/ui/Button';
import { optionalDay, requiredText } from '@/src/shared/fieldRules';

import { renderInKit, tap } from './renderInKit';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.useFakeTimers();

const schema = z.object({ plate: requiredText(), day: optionalDay(), time: z.string() });
const defaultValues = { plate: 'KT-482', day: null, time: '08:00' };

function Form({ onSave }) {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues });
  return (
    <>
      <TextField control={control} name="plate" label="Plate" required />
      <DayField control={control} name="day" label="Expires" />
      <TimeField control={control} name="time" label="Time" />
      <Button label="Save" onPress={handleSubmit((values) => onSave(values))} />
    </>
  );
}

const DatePicker = ({ onChange }) => <Button label="Pick" onPress={() => onChange(new Date(2027, 2, 1, 23, 5))} />;

function openForm(datePickerIsDialog = false) {
  const onSave = jest.fn();
  renderInKit(<Form onSave={onSave} />, { DatePicker, datePickerIsDialog });
  return onSave;
}

test('a refused field shows and announces its reason', async () => {
  const onSave = openForm();
  fireEvent.changeText(screen.getByLabelText('Plate'), ' ');
  await tap('Save');
  expect(onSave).not.toHaveBeenCalled();
  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Plate: Fill in this field.');
});

test('a picker that is its own dialog sets the local day and time at once', async () => {
  const onSave = openForm(true);
  await tap(/^Expires, /, 'Pick', /^Time, /, 'Pick', 'Save');
  expect(onSave).toHaveBeenCalledWith({ plate: 'KT-482', day: '2027-03-01', time: '23:05' });
});

test.each([
  [['Pick', 'Done'], '2027-03-01'],
  [['Done'], '2027-01-07'],
  [['Pick', 'Close'], null],
  [['Pick', 'Done', 'Clear Expires'], null],
])('in a sheet, %j gives the day %s', async (taps, day) => {
  const onSave = openForm();
  await tap(/^Expires, /, ...taps, 'Save');
  expect(onSave).toHaveBeenCalledWith({ ...defaultValues, day });
});
