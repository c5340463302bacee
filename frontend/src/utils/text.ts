export const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';
const MAX_CHINESE_NAME_LENGTH = 4;

/** Converts the full-width letters and digits of Chinese keyboards to ASCII, and trims. */
export function normalizeWidth(text: string): string {
  return text.normalize('NFKC').trim();
}

export function extractDigits(text: string): string {
  return normalizeWidth(text).replace(/\D/g, '');
}

/** A line can break between any two Chinese characters, which would split a name such as 梁嘉雯. */
export function preventNameBreaks(name: string): string {
  return name.replace(/[\u4E00-\u9FFF]+/g, (word) =>
    word.length > MAX_CHINESE_NAME_LENGTH ? word : [...word].join(WORD_JOINER),
  );
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
