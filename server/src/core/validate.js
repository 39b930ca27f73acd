import { Refusal, invalid } from './errors.js';

const MOST_FIELDS_NAMED = 20;
const unreadable = () => new Refusal(422, 'invalid', 'That is not in a form that we can read.');

/** Returns the clean values that `schema` declares, or throws a 422 with a message for each field. */
export function validate(schema, input) {
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    // yup trips over keys such as "constructor" and "toString".
    if (error instanceof TypeError || error instanceof RangeError) throw unreadable();
    if (!error.inner) throw error;
    const fields = {};
    for (const { path, message } of error.inner.slice(0, MOST_FIELDS_NAMED)) {
      if (!path) throw unreadable();
      fields[path.replace(/\[(\d+)\]/g, '.$1')] ??= message;
    }
    throw invalid(fields);
  }
}
