import type { Schemas } from '../../../src/services/api';
import { RouteError, type RouteRequest, type Routes } from '../routing';
import type { ServerPages } from '../ServerPages';

/** What the server finds in the next uploaded PDF. */
export interface PdfContents {
  pageCount: number;
  password?: string;
}

type PdfUploadFields = Record<'id' | 'chapterId' | 'fileName', string>;

export const createPdfRoutes = (pages: ServerPages, getPdf: () => PdfContents): Routes => {
  const pdfImports = new Map<string, PdfUploadFields & PdfContents>();
  const confirmedIds = new Set<string>();

  const openPdf = ({ id, body }: RouteRequest<{ password?: string }>) => {
    const pdfImport = pdfImports.get(id);
    if (!pdfImport) {
      throw new RouteError('not_found');
    }
    if (confirmedIds.has(id)) {
      throw new RouteError('record_deleted');
    }
    if (pdfImport.password && pdfImport.password !== body.password) {
      throw new RouteError(body.password ? 'pdf_password_incorrect' : 'pdf_password_required');
    }
    return pdfImport;
  };

  return {
    'POST /imports': ({ body }: RouteRequest<PdfUploadFields>) => {
      pdfImports.set(body.id, { ...body, ...getPdf() });
    },
    'DELETE /imports/{id}': ({ id }) => {
      pdfImports.delete(id);
    },
    'POST /imports/{id}/outline': (request): Schemas['PdfOutline'] => ({
      pageLabels: Array.from({ length: openPdf(request).pageCount }, (_, index) => `${index + 1}`),
    }),
    'POST /imports/{id}/previews': (
      request: RouteRequest<{ password?: string; pageIndexes: number[] }>,
    ): Schemas['PdfPreview'][] => {
      openPdf(request);
      return request.body.pageIndexes.map(pageIndex => ({ pageIndex, jpeg: '' }));
    },
    'POST /imports/{id}/pages': (request: RouteRequest<Schemas['PdfRange']>) => {
      if (confirmedIds.has(request.id)) {
        return;
      }
      const { id: importId, chapterId, fileName } = openPdf(request);
      confirmedIds.add(importId);
      const { firstPageIndex, pageCount, firstSortOrder } = request.body;
      for (let offset = 0; offset < pageCount; offset += 1) {
        const pageLabel = `${firstPageIndex + offset + 1}`;
        const sortOrder = firstSortOrder + offset;
        pages.createPendingPage(chapterId, { importId, fileName, pageLabel, sortOrder });
      }
    },
  };
};
