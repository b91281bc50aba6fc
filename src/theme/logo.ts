/** The logo's paths on a 100 × 100 canvas: a bell jar over a diamond. */
export const LOGO = {
  jar: 'M29 73V44a21 21 0 0 1 42 0v29M21 73h58',
  jarStrokeWidth: 5,
  diamond: 'M50 39l10 13-10 13-10-13z',
} as const;
