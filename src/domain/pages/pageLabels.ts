export interface LabelledPage {
  id: string;
  pageLabel: string;
  fileName?: string;
}

export interface PageLabel {
  /** The printed number, else the page's position in its chapter. */
  label: string;
  /** Set for a PDF's page whose label another page of the chapter shares. */
  fileName?: string;
}

/** Labels the pages of one chapter, given in order. */
export const getPageLabels = (chapterPages: readonly LabelledPage[]): Map<string, PageLabel> => {
  const getLabel = (page: LabelledPage, index: number) => page.pageLabel || String(index + 1);
  const countsByLabel = new Map<string, number>();
  for (const label of chapterPages.map(getLabel)) {
    countsByLabel.set(label, (countsByLabel.get(label) ?? 0) + 1);
  }
  return new Map(
    chapterPages.map((page, index) => {
      const label = getLabel(page, index);
      return [
        page.id,
        { label, fileName: countsByLabel.get(label) === 1 ? undefined : page.fileName },
      ];
    }),
  );
};
