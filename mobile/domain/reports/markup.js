class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/**
 * A template tag for HTML, whose result has the text in `source`. It escapes every value but its own
 * results, concatenates arrays, and omits null, undefined and false.
 */
export function markup(literals, ...values) {
  return new Markup(
    literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  );
}

/** Returns `text` as a quoted CSS string in which every character is escaped. */
export function quoteCssString(text) {
  return markup`"${[...text].map((character) => `\\${character.codePointAt(0).toString(16)}`)}"`;
}
