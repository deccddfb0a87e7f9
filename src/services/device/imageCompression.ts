export const imageCompression = { maxEdgePixels: 2000, jpegQualityPercent: 80 } as const;
