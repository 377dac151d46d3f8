import { lightFormat } from 'date-fns/lightFormat';
import type { FormEvent, SyntheticEvent } from 'react';

import type { DatePickerProps } from '@/src/infrastructure/device/views';
import { dayOf } from '@/src/shared/day';

const showModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();
const keepFromApp = (event: SyntheticEvent) => event.stopPropagation();

/** A dialog of its own, as on Android. */
export function DatePicker({ mode, label, value, onChange, onDismiss }: DatePickerProps) {
  const parts = { date: dayOf(value), time: lightFormat(value, 'HH:mm') };

  function submit(event: FormEvent<HTMLFormElement>) {
    event.preventDefault();
    const chosen = { ...parts, [mode]: new FormData(event.currentTarget).get(mode) };
    onChange(new Date(`${chosen.date}T${chosen.time}`));
  }

  return (
    <dialog ref={showModal} className="system-sheet" onCancel={onDismiss} onClick={keepFromApp} onKeyDown={keepFromApp}>
      <form onSubmit={submit}>
        <h2>{label}</h2>
        <input
          required
          type={mode}
          name={mode}
          title={label}
          defaultValue={parts[mode]}
          max={mode === 'date' ? '9999-12-31' : undefined}
        />
        <div className="actions">
          <button>OK</button>
          <button type="button" onClick={onDismiss}>
            Cancel
          </button>
        </div>
      </form>
    </dialog>
  );
}
