import { parseField } from '../../tools/rules/fieldSchemas';

/**
 * Returns a react-hook-form resolver that parses each input as a field of `recordName`. An input
 * that still equals its value in `record` is kept, since parsing "1.250" again could change it.
 * `validateRecord` adds rules that span fields; it returns error messages by field name.
 */
export const createFieldResolver =
  ({ recordName, record = {}, validateRecord }) =>
  (inputs) => {
    const values = {};
    const messages = {};
    for (const [name, input] of Object.entries(inputs)) {
      const { value, error } =
        input === record[name] ? { value: input } : parseField(recordName, name, input, inputs);
      values[name] = value;
      if (error) messages[name] = error;
    }

    const errors = Object.entries({ ...validateRecord?.(values), ...messages })
      .filter(([, message]) => message)
      .map(([name, message]) => [name, { type: 'validate', message }]);
    return { values: errors.length > 0 ? {} : values, errors: Object.fromEntries(errors) };
  };
