const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (typeof value === 'number') return value;
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every value except the results of other `html` templates. */
export function html(strings, ...values) {
  return new Markup(
    values.reduce(
      (source, value, index) => source + renderValue(value) + strings[index + 1],
      strings[0],
    ),
  );
}
