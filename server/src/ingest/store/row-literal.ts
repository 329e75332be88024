export type ColumnValue = string | number | boolean | string[] | null | undefined;

/** PostgreSQL refuses NUL, and no control character but tab and line feed belongs in a report. */
const CONTROL = /[\0-\x08\x0b-\x1f]/g;
const NEEDS_CARE = /[\0-\x1f"\\]/;

function quoted(text: string): string {
  return `"${NEEDS_CARE.test(text) ? text.replace(CONTROL, '').replace(/["\\]/g, '\\$&') : text}"`;
}

/** Most attributes are plain words, which need no quotes. */
function element(text: string): string {
  return /^(?!null$)[a-z]+( [a-z]+)*$/.test(text) ? text : quoted(text);
}

/** A value as it stands between the commas of a PostgreSQL row literal, where nothing at all means null. */
export function fieldLiteral(value: ColumnValue): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'string') return quoted(value);
  if (Array.isArray(value)) return quoted(`{${value.map(element).join()}}`);
  // `String` would put each number's text in a cache, from which only a full garbage collection frees it.
  return typeof value === 'number' ? JSON.stringify(value) : String(value);
}

/** Writes the same columns of row after row. Most values repeat those of the row before, and are quoted only once. */
export function fieldsWriter(): (values: ColumnValue[]) => string {
  let previous: ColumnValue[] | undefined;
  const literals: string[] = [];
  return (values) => {
    for (let index = 0; index < values.length; index++) {
      if (!previous || values[index] !== previous[index]) literals[index] = fieldLiteral(values[index]);
    }
    previous = values;
    return literals.join();
  };
}
