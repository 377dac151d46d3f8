import { ENTRY_LOOKS } from '@/src/features/maintenance/presentation/serviceLook';

export const KIND_LOOKS = { ...ENTRY_LOOKS, expense: { icon: 'receipt-text', tone: 'purple' } } as const;

/** The tile of a row that waits for the driver. */
export const UNANSWERED = { icon: 'help', tone: 'amber' } as const;
