export const NO_BREAK_SPACE = '\u00A0';

/** Converts the full-width letters and digits of Chinese keyboards to ASCII, and trims. */
export function normalizeWidth(text: string): string {
  return text.normalize('NFKC').trim();
}

export function extractDigits(text: string): string {
  return normalizeWidth(text).replace(/\D/g, '');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
