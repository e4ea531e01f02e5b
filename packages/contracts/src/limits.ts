const MEBIBYTE = 1024 * 1024;

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Lengths count what a person sees as one character. */
export const limits = {
  passwordMin: 8,
  passwordMax: 256,
  email: 254,
  companyName: 80,
  teamName: 80,
  displayName: 40,
  jobTitle: 60,
  photoBytes: 5 * MEBIBYTE,
  photoSide: 512,
  imagePixels: 64_000_000,
  topicTitle: 120,
  topicBody: 10_000,
  replyBody: 5000,
  messageText: 4000,
  attachmentsPerItem: 10,
  attachmentBytes: 200 * MEBIBYTE,
  fileName: 255,
  pageDefault: 50,
  pageMax: 200,
  jsonBodyBytes: MEBIBYTE,
  frameBytes: MEBIBYTE / 2,
} as const;
