const LONGEST_NAME = 50;

/** Letters and digits only, which every file system takes. */
export const fileNameOf = (text: string) =>
  [...(text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join('-')].slice(0, LONGEST_NAME).join('');
