import { openLogFile } from '@/src/features/transfer/domain/openLogFile';
import { readHistory } from '@/src/features/transfer/domain/readHistory';

export async function read(content, answers = {}) {
  const file = openLogFile(Buffer.from(content));
  return { source: file.source, ...(await readHistory(file, { answers })) };
}

export const column = ({ rows }, field) => rows.map((row) => row[field]);

export const reasons = ({ skipped }) => skipped.map(({ row, reason }) => [row, reason]);
