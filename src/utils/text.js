import {groupDigits} from './amounts';

/** Returns "1 task" or "1,200 tasks". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${groupDigits(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that have a value with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Keeps `text` on one line: spaces become no-break spaces, and a word joiner follows each en dash. */
export function preventLineBreaks(text) {
  return text.replace(/ /g, '\u00a0').replace(/–/g, '–\u2060');
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether `text` contains every word of `search`, ignoring case and accents. */
export function matchesSearch(text, search) {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(search)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}
