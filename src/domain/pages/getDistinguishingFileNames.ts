interface LabelledPage {
  id: string;
  displayLabel: string;
  fileName?: string;
}

/** Maps the id of each PDF page whose label occurs twice in its chapter to the PDF's name. */
export const getDistinguishingFileNames = (
  chapterPages: readonly LabelledPage[],
): Map<string, string> => {
  const countsByLabel = new Map<string, number>();
  for (const { displayLabel } of chapterPages) {
    countsByLabel.set(displayLabel, (countsByLabel.get(displayLabel) ?? 0) + 1);
  }
  return new Map(
    chapterPages.flatMap(({ id, displayLabel, fileName }) =>
      fileName && countsByLabel.get(displayLabel) !== 1 ? [[id, fileName] as const] : [],
    ),
  );
};
