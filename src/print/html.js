const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function escapeCharacter(character) {
  return ENTITIES[character];
}

// Concatenation is used because `join` copies the whole text again at each level of nesting.
function appendValue(source, value) {
  if (typeof value === 'string') return source + value.replace(/[&<>"']/g, escapeCharacter);
  if (typeof value === 'number') return source + value;
  if (value instanceof Markup) return source + value.source;
  if (Array.isArray(value)) return value.reduce(appendValue, source);
  if (value === null || value === undefined || value === false) return source;
  throw new TypeError(`An html template cannot render a value of type ${typeof value}`);
}

/** A template tag that escapes every value except the results of other `html` templates. */
export function html(strings, ...values) {
  let source = strings[0];
  for (let index = 0; index < values.length; index += 1) {
    source = appendValue(source, values[index]) + strings[index + 1];
  }
  return new Markup(source);
}
