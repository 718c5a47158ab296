/** Returns the JSON `text` as validated by the zod `schema`, or null when either step fails. */
export const parseJson = (text, schema) => {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
};
