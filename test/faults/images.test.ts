import { setImages } from '@/src/features/images/data/imageRepository';
import { turn, UNTOUCHED } from '@/src/features/images/domain/tidying';

import { FREE, slotField } from '../features/images/slotField';
import { makeTestImage } from '../support/testImage';
import { storePaperedVehicle } from '../support/vaultRows';
import { MARK } from './leaks';
import { sweep } from './sweep';

const editingImages = (edit) => ({
  arrange: (app) => storePaperedVehicle(app, 'wagon'),
  async act(app, image) {
    const field = slotField(app, [image]);
    await edit(field, app.controls, image);
    const { problem } = field.state.get();
    if (problem) throw new Error(problem.key);
    await app.vault.write((sql) => setImages(sql, 'documentId', 'wagon-insurance', field.images()));
  },
});

sweep(
  'replace an image and turn it',
  editingImages(async (field, controls, image) => {
    controls.queueImages(makeTestImage({ width: 4000, height: 3000, payload: MARK }));
    await field.add('gallery', { side: null, image });
    await field.tidy(field.images()[0], turn(UNTOUCHED));
  }),
);

sweep(
  'add a PDF',
  editingImages(async (field, controls) => {
    controls.queueFile('card.pdf', `%PDF-1.7\n${MARK}`);
    await field.add('pdf', FREE);
    field.confirmPdf();
  }),
);
