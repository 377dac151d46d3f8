const KINDS = ['document', 'vehicleSchedule', 'report'] as const;

/** What a tap opens. It is stored outside the vault, so it holds only a record's random id. */
export interface AlertTarget {
  kind: (typeof KINDS)[number];
  id: string;
}

export const targetText = ({ kind, id }: AlertTarget) => `${kind}/${id}`;

export function readTarget(text: string): AlertTarget | null {
  const kind = KINDS.find((known) => text.startsWith(`${known}/`));
  return kind ? { kind, id: text.slice(kind.length + 1) } : null;
}
