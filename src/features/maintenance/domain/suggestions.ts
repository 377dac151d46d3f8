import { fold } from './serviceKinds';

const MOST_SUGGESTIONS = 5;

/** The common services that complete what is being typed. After a comma, they complete the next job of the same visit. */
export function suggestTypes(typed: string, labels: string[]): { label: string; completed: string }[] {
  const earlier = typed.split(',').map((job) => job.trim());
  const named = earlier.map(fold);
  const begun = fold(earlier.pop() ?? '');
  return labels
    .filter((label) => fold(label).includes(begun) && !named.includes(fold(label)))
    .slice(0, MOST_SUGGESTIONS)
    .map((label) => ({ label, completed: [...earlier, label].filter(Boolean).join(', ') }));
}
