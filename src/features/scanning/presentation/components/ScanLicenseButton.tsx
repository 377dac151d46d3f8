import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { readLicenseBarcode, type ScannedLicense } from '../../domain/licenseBarcode';
import { Scanner } from './Scanner';
import { type ScanFact, ScanSummary } from './ScanSummary';

interface ScanLicenseButtonProps {
  /** Decides what is shown to confirm: number, issuer and dates, or name and number. */
  of?: 'me' | 'otherDriver';
  onConfirm(license: ScannedLicense): void;
}

export function ScanLicenseButton({ of = 'me', onConfirm }: ScanLicenseButtonProps) {
  const { t, format } = useLocalizer();
  const [scanning, setScanning] = useState(false);

  const factsOf = ({ name, number, issuer, issuedOn, expiresOn }: ScannedLicense): ScanFact[] =>
    of === 'me'
      ? [
          ['scanning.license.number', number],
          ['scanning.license.issuer', issuer],
          ['scanning.license.issuedOn', issuedOn && format.day(issuedOn, 'long')],
          ['scanning.license.expiresOn', expiresOn && format.day(expiresOn, 'long')],
        ]
      : [
          ['scanning.license.name', name],
          ['scanning.license.number', number],
        ];

  return (
    <>
      <Button
        variant="outline"
        icon="barcode-scan"
        label={t('scanning.license.title')}
        onPress={() => setScanning(true)}
      />
      {scanning && (
        <Scanner subject="license" read={readLicenseBarcode} onConfirm={onConfirm} onClose={() => setScanning(false)}>
          {(license) => (
            <>
              <ScanSummary facts={factsOf(license)} />
              <Banner icon="shield-lock" message={t('scanning.license.privacy')} />
            </>
          )}
        </Scanner>
      )}
    </>
  );
}
