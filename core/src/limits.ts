/** Past a limit comes a quick refusal that names it. */
export const LIMITS = {
  uploadMegabytes: 15,
  uploadMegapixels: 60,
  pagesRead: 20,
  lines: 500,
  nameLength: 200,
  descriptionLength: 1_000,
  noteLength: 10_000,
  chatLength: 2_000,
  amountMinor: 10 ** 11 - 1,
  quantity: 1_000_000,
  importRows: 50_000,
} as const;

export const MAX_UPLOAD_BYTES = LIMITS.uploadMegabytes * 1024 * 1024;

export const SIGN_IN = {
  codeDigits: 6,
  codeMinutes: 10,
  triesPerCode: 5,
  wrongTriesPerDay: 30,
  codesPerHour: 10,
} as const;

export const INVITE_DAYS = 14;
