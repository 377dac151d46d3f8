import { recordSharing } from '@/src/features/report/application/recordSharing';
import { shareCopy } from '@/src/infrastructure/vault/caches';

import { printReport, REPORT_ID, storeReport } from '../features/report/storeReport';
import { MARK } from './leaks';
import { sweep } from './sweep';

sweep('print and share a report', {
  arrange: (app) => storeReport(app, { description: MARK }, [MARK]),
  async act(app) {
    const { file } = await printReport(app);
    await shareCopy(app.device, file.uri, { mimeType: 'application/pdf', title: 'Report' });
    await recordSharing(app, REPORT_ID);
  },
});
