/** Returns the messages with which `schema` rejects `values`, by field path. */
export function getFormErrors(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}
