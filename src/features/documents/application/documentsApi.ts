import { setImages } from '@/src/features/images/data/imageRepository';
import type { SlotImage } from '@/src/features/images/domain/slots';
import { running, vaultApi, writing } from '@/src/infrastructure/store/vaultApi';
import { dayOf } from '@/src/shared/day';

import { deleteDocument, saveDocument, type DocumentDraft } from '../data/documentRepository';
import type { DocumentTarget } from '../domain/VaultDocument';
import { readDocumentFormStart, type DocumentFormStart } from './documentFormStart';

export const documentsApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    // Not kept, so that a form never opens on a copy from before the last edit.
    documentFormStart: build.query<DocumentFormStart, DocumentTarget>({
      queryFn: running(({ vault, device }, target) =>
        vault.read((sql) => readDocumentFormStart(sql, target, dayOf(device.clock.now()))),
      ),
      keepUnusedDataFor: 0,
    }),
    storeDocument: build.mutation<void, DocumentDraft & { images: SlotImage[] }>({
      queryFn: writing(async (sql, { images, ...document }, now) => {
        await saveDocument(sql, document, now);
        await setImages(sql, 'documentId', document.id, images);
      }),
      invalidatesTags: ['Documents'],
    }),
    deleteDocument: build.mutation<void, string>({ queryFn: writing(deleteDocument), invalidatesTags: ['Documents'] }),
  }),
});

export const { useDocumentFormStartQuery, useStoreDocumentMutation, useDeleteDocumentMutation } = documentsApi;
