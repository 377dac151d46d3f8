export interface Settings {
  defaultLeadDays: number;
  /** For new vehicles. Null follows the phone's region. */
  unit: 'km' | 'mi' | null;
  lastUnlockAt: string | null;
  pinningTipSeen: boolean;
  lastBackupAt: string | null;
  backupNudgeDismissedAt: string | null;
  myName: string;
  myPhone: string;
  myEmail: string;
  myAddress: string;
}

export const INITIAL_SETTINGS: Settings = {
  defaultLeadDays: 30,
  unit: null,
  lastUnlockAt: null,
  pinningTipSeen: false,
  lastBackupAt: null,
  backupNudgeDismissedAt: null,
  myName: '',
  myPhone: '',
  myEmail: '',
  myAddress: '',
};
