import type { Schemas } from '../../services/api';

export interface PageCounts {
  pageCount: number;
  approvedCount: number;
  needsReviewCount: number;
}

export const countPages = (pages: readonly Pick<Schemas['Page'], 'status'>[]): PageCounts => ({
  pageCount: pages.length,
  approvedCount: pages.filter(page => page.status === 'approved').length,
  needsReviewCount: pages.filter(page => page.status === 'needs_review').length,
});
