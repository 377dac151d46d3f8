import type { UseFormReturn } from 'react-hook-form';

import type { Services } from '@/src/infrastructure/vault/Services';
import { createObservable } from '@/src/shared/observable';
import { ignore } from '@/src/shared/queue';

import { saveChanges, setCurrentStep } from '../data/draftRepository';
import { stepAt, STEPS, type Step } from '../domain/choices';
import { contentRows, photoRow } from '../domain/draftRows';
import type { PhotoLabel, Report, ReportContent, ReportDetails, ReportPhoto } from '../domain/Report';
import { createAutosave } from './Autosave';
import { locate, type NoPosition } from './locate';

type ReportForm = Pick<UseFormReturn<ReportContent>, 'control' | 'getValues' | 'setValue' | 'subscribe' | 'trigger'>;

/** A report that is open in the wizard. It outlives a step and a lock, and stores each change by itself. */
export function createReportDraft({ device, session }: Services, report: Report, form: ReportForm) {
  const step = createObservable(stepAt(report.currentStep - 1));
  const photos = createObservable<ReportPhoto[]>([]);
  const gps = createObservable<'idle' | 'locating' | NoPosition>('idle');
  const seenPhotoIds = new Set<string>();

  const autosave = createAutosave(
    () => [...contentRows(form.getValues()), ...photos.get().map(photoRow)],
    async (changes) => (await session.vault()).write((sql) => saveChanges(sql, report.id, changes, device.clock.now())),
  );

  function fill(details: Partial<ReportDetails>) {
    for (const [name, value] of Object.entries(details)) form.setValue(name as keyof ReportDetails, value);
  }

  /** New photos are stored outside the draft. One that was seen before and is gone now was removed here. */
  function adoptPhotos(stored: ReportPhoto[]) {
    const fresh = stored.filter(({ id }) => !seenPhotoIds.has(id));
    for (const photo of fresh) {
      seenPhotoIds.add(photo.id);
      autosave.noteStored(photoRow(photo, photo.position));
    }
    if (fresh.length > 0) photos.set([...photos.get(), ...fresh]);
  }

  contentRows(report).forEach(autosave.noteStored);
  adoptPhotos(report.photos);
  const stopSaving = form.subscribe({
    formState: { values: true },
    callback({ name, values }) {
      // A report must not name an injured person and say that nobody was hurt.
      if (name?.endsWith('.hurt') && values.passengers.some(({ hurt }) => hurt)) fill({ anyoneHurt: true });
      void autosave.save();
    },
  });
  photos.subscribe(autosave.save);
  // The whole form is validated only when an entry crosses its limit, not on each keystroke.
  autosave.refused.subscribe(() => form.trigger());

  return {
    id: report.id,
    form,
    autosave,
    step,
    photos,
    gps,
    fill,
    adoptPhotos,
    /** A position that arrives after this is dropped: the report may be open again, as another draft. */
    close: stopSaving,
    async goTo(next: Step) {
      // Another step would hide the entry that needs shortening.
      if (autosave.refused.get() > 0) return void form.trigger(undefined, { shouldFocus: true });
      step.set(next);
      const vault = await session.vault();
      await vault.write((sql) => setCurrentStep(sql, report.id, STEPS.indexOf(next) + 1)).catch(ignore);
    },
    async takePosition() {
      if (gps.get() === 'locating') return;
      gps.set('locating');
      const outcome = await locate(device.locator);
      if (typeof outcome !== 'string') fill({ lat: outcome.latitude, lng: outcome.longitude });
      gps.set(typeof outcome === 'string' ? outcome : 'idle');
    },
    labelPhoto: (id: string, label: PhotoLabel) =>
      photos.set(photos.get().map((photo) => (photo.id === id ? { ...photo, ...label } : photo))),
    removePhoto: (id: string) => photos.set(photos.get().filter((photo) => photo.id !== id)),
    movePhoto(from: number, to: number) {
      const order = [...photos.get()];
      order.splice(to, 0, ...order.splice(from, 1));
      photos.set(order);
    },
  };
}

export type ReportDraft = ReturnType<typeof createReportDraft>;
