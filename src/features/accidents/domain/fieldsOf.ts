/** The part of a record that a schema describes. */
export function fieldsOf<Name extends string, Whole extends Record<Name, unknown>>(
  schema: { shape: Record<Name, unknown> },
  whole: Whole,
): Pick<Whole, Name> {
  const names = Object.keys(schema.shape) as Name[];
  return Object.fromEntries(names.map((name) => [name, whole[name]])) as Pick<Whole, Name>;
}
