import {groupThousands} from './decimal';

/** Formats a count with its noun: "1 item", "2 items". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats 1040 as "1,040". `toLocaleString` is too slow to call for each of hundreds of items. */
export function formatQty(qty: number): string {
  return groupThousands(String(qty));
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Folds case, accents and spacing, for searching and for comparing names. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .toLowerCase()
    .trim();
}

/** iOS keyboards type a curly apostrophe, and Android keyboards a straight one. */
function normalizeSearchText(text: string): string {
  return normalizeText(text).replaceAll('’', "'");
}

/** Whether every word of `query` occurs in `text`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}

export function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0];
}

/**
 * Trims `text` and replaces with spaces what the server rejects: control characters, which pasting
 * can bring in, and a lone surrogate, which a length limit can leave of an emoji.
 */
export function cleanText(text: string): string {
  return text
    .replace(
      /([\ud800-\udbff][\udc00-\udfff])|[^ -~\u00a0-\ud7ff\ue000-\uffff]/g,
      (_match, surrogatePair = ' ') => surrogatePair,
    )
    .trim();
}

/** Keeps "2 Poppy" or "8 oz" on one line by putting a no-break space after each number. */
export function preventBreaksAfterNumbers(text: string): string {
  return text.replace(/(\d) (?=[a-z])/gi, '$1\u00a0');
}
