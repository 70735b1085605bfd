export const MEGABYTE = 1024 * 1024;

/** Limits that the phone checks before sending and the server enforces. */
export const LIMITS = {
  drillBytes: 100 * MEGABYTE,
  audioBytes: 50 * MEGABYTE,
  pictureBytes: 25 * MEGABYTE,
  /** One upload in all, as sent and also once unzipped. */
  uploadBytes: 500 * MEGABYTE,
  filesPerUpload: 100,
  photosPerNote: 6,
  noteCharacters: 5000,
  strokesPerDiagram: 200,
  pointsPerStroke: 500,
  viewsPerUser: 10,
} as const;
