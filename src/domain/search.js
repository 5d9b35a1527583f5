const STRAIGHT_QUOTES = { '‘': "'", '’': "'", '“': '"', '”': '"' };
const EXCERPT_PREFIX_LENGTH = 24;
const EXCERPT_SUFFIX_LENGTH = 120;

/**
 * Removes case, accents and curly quotes. SQLite folds ASCII only, so each searchable row stores
 * this result in `search_text`; a change here needs a migration that rewrites those columns.
 */
export function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f‘’“”]/g, (character) => STRAIGHT_QUOTES[character] ?? '')
    .toLowerCase();
}

export function buildSearchText(...fields) {
  const text = fields.filter(Boolean).join('\n');
  return text ? foldText(text) : null;
}

/** Returns the index in `text` that corresponds to `foldedIndex` in its folded form. */
function findSourceIndex(text, foldedIndex) {
  let sourceIndex = 0;
  let foldedLength = 0;
  for (const character of text) {
    foldedLength += foldText(character).length;
    if (foldedLength > foldedIndex) break;
    sourceIndex += character.length;
  }
  return sourceIndex;
}

function shortenPrefix(prefix) {
  const characters = [...prefix];
  if (characters.length <= EXCERPT_PREFIX_LENGTH) return prefix;
  // The cut may fall inside a word, whose remainder is dropped.
  return `…${characters.slice(-EXCERPT_PREFIX_LENGTH).join('').replace(/^\S* /, '')}`;
}

/** Returns the first match of `query` with the text around it on its line, or null. */
export function findExcerpt(text, query) {
  const foldedQuery = foldText(query);
  const line = text.split('\n').find((candidate) => foldText(candidate).includes(foldedQuery));
  if (!line) return null;

  const foldedIndex = foldText(line).indexOf(foldedQuery);
  const startIndex = findSourceIndex(line, foldedIndex);
  const endIndex = findSourceIndex(line, foldedIndex + foldedQuery.length);
  return {
    prefix: shortenPrefix(line.slice(0, startIndex)),
    match: line.slice(startIndex, endIndex),
    suffix: [...line.slice(endIndex)].slice(0, EXCERPT_SUFFIX_LENGTH).join(''),
  };
}
