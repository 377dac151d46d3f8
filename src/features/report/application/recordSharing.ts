import { markShared } from '@/src/features/accidents/data/statusRepository';
import type { Services } from '@/src/infrastructure/vault/Services';

/** Writing an email takes over a minute, so the app often locks just as the sheet returns. This waits for the unlock. */
export async function recordSharing({ device, session }: Services, reportId: string): Promise<void> {
  const returnedAt = device.clock.now();
  async function write(): Promise<void> {
    const vault = await session.vault();
    try {
      await vault.write((sql) => markShared(sql, reportId, returnedAt));
    } catch (error) {
      if ((await session.vault()) === vault) throw error;
      await write();
    }
  }
  await write();
}
