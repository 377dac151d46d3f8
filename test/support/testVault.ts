import { createStore } from '@/app/store';
import { createVaultSession } from '@/src/infrastructure/vault/VaultSession';

import { createTestPhone } from './testPhone';

const phones = [];

afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.dispose())));

/** A phone that is removed after the test. */
export function freshPhone(options?) {
  const phone = createTestPhone(options);
  phones.push(phone);
  return phone;
}

/** An open vault on real SQLCipher. The result serves as both `Services` and `VaultContext`. */
export async function openTestVault(phone = freshPhone(), migrations?) {
  const { device, controls } = phone;
  const session = createVaultSession(device, migrations);
  const state = await session.open();
  if (state.status !== 'open') throw new Error(`The vault did not open: ${JSON.stringify(state)}`);
  return { phone, controls, device, session, vault: state.vault, store: createStore({ device, session }) };
}
