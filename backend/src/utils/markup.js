const ENTITIES = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function write(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(write).join("");
  return String(value === 0 ? 0 : value || "").replace(
    /[&<>"']/g,
    (character) => ENTITIES[character],
  );
}

/** Marks the server's own text as markup. Never for anything a user wrote. */
export const trusted = (text) => new Markup(text);

/**
 * A template tag for HTML and XML that escapes every value, except the results
 * of other such templates. Lists are joined; null, undefined and false vanish.
 * The template's own indentation is dropped.
 */
export const markup = (parts, ...values) =>
  trusted(
    parts
      .map((part, i) => part.replace(/\n\s+/g, "\n") + write(values[i]))
      .join(""),
  );
