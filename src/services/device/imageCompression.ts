export const IMAGE_COMPRESSION = { maxEdgePixels: 2000, jpegQualityPercent: 80 } as const;
