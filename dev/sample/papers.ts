import { lightFormat } from 'date-fns/lightFormat';

import { licenseBack, licenseFront, paperCard } from '@/dev/specimens/cards';
import type { Device } from '@/src/infrastructure/device/Device';
import type { VaultContext } from '@/src/infrastructure/vault/Vault';
import { type Day, dayOf, instantOn, plusDays, plusMonths } from '@/src/shared/day';

import { DRIVER, LICENSE, type SamplePaper, type SampleVehicle } from './garage';
import { sealSpecimen } from './sealSpecimen';

const LOOKS = {
  license: { heading: 'Driver license', color: '#5b4a9e' },
  registration: { heading: 'Registration card', color: '#2f7058' },
  insurance: { heading: 'Insurance card', color: '#2e5c8a' },
};

const printed = (day: Day) => lightFormat(instantOn(day), 'MM/dd/yyyy');

function documentRow(device: Device, { expiresInDays, termMonths, ...details }: Omit<SamplePaper, 'type'>) {
  const id = device.cipher.randomId();
  const today = dayOf(device.clock.now());
  const expiresOn = plusDays(today, expiresInDays);
  const issuedOn = plusMonths(expiresOn, -termMonths);
  const createdAt = instantOn(issuedOn).toISOString();
  const reminder = { remindEnabled: true, remindSetOn: today };
  return { ...details, ...reminder, id, seriesId: id, issuedOn, expiresOn, createdAt, updatedAt: createdAt };
}

export async function prepareLicense(context: VaultContext) {
  const row = { ...documentRow(context.device, LICENSE), type: 'license' as const };
  const card = { ...LOOKS.license, issuer: row.issuer };
  const frontFields = {
    Number: row.number,
    Class: 'C',
    Name: DRIVER.myName,
    Born: '04/18/1986',
    Issued: printed(row.issuedOn),
    Expires: printed(row.expiresOn),
  };
  const backFields = { Restrictions: 'Corrective lenses', Endorsements: 'None' };
  const sealSide = async (side: 'front' | 'back', svg: string) => ({ ...(await sealSpecimen(context, svg)), side });
  const images = await Promise.all([
    sealSide('front', licenseFront({ ...card, fields: frontFields })),
    sealSide('back', licenseBack({ ...card, fields: backFields })),
  ]);
  return { row, images };
}

export async function preparePaper(context: VaultContext, vehicle: SampleVehicle & { id: string }, paper: SamplePaper) {
  const row = { ...documentRow(context.device, paper), type: paper.type, vehicleId: vehicle.id };
  const { year, make, model, plate, vin } = vehicle.details;
  const fields = {
    Number: row.number,
    Name: DRIVER.myName,
    [`Vehicle · ${plate}`]: `${year} ${make} ${model}`,
    VIN: vin,
    Issued: printed(row.issuedOn),
    Expires: printed(row.expiresOn),
  };
  return {
    row,
    images: [await sealSpecimen(context, paperCard({ ...LOOKS[paper.type], issuer: row.issuer, fields }))],
  };
}
