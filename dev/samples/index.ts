export interface Sample {
  label: string;
  fileName: string;
  url: string;
}

const createSample = (label: string, fileName: string): Sample => ({
  label,
  fileName,
  url: new URL(`./files/${fileName}`, import.meta.url).href,
});

export const SAMPLE_PHOTOS = [
  createSample('Cell membrane', 'cell-membrane.jpg'),
  createSample('Osmosis', 'osmosis.jpg'),
  createSample('Active transport', 'active-transport.jpg'),
  createSample('Words to check', 'words-to-check.jpg'),
  createSample('Blurred page', 'blurred.jpg'),
];

export const SAMPLE_PDFS = [
  createSample('The heart, 3 pages', 'the-heart.pdf'),
  createSample('Workbook, 60 pages', 'workbook.pdf'),
  createSample('Locked, password “dogear”', 'locked.pdf'),
];

/** The speech is synthesised, and quotes the first page of the-heart.pdf. */
export const SAMPLE_RECORDINGS = [
  createSample('Sample: “The septum is a wall of muscle…”', 'septum.ogg'),
  createSample('Sample: silence', 'silence.ogg'),
];
