const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The server enforces the same limits; the app checks first to refuse without an upload. */
export const IMPORT_LIMITS = {
  maxImageCount: 20,
  maxPdfPageCount: 50,
  maxPdfByteCount: 200 * BYTES_PER_MEGABYTE,
} as const;
