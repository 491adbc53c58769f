const PAY_FIELDS = ['baseSalary', 'recurringAllowance', 'recurringDeduction'];

const omitPayField = (key, value) => (PAY_FIELDS.includes(key) ? undefined : value);

/** AsyncStorage is not encrypted, so pay figures are left out of everything written to it. */
export function serializeForStorage(value) {
  // A replacer is called for every field, which is slow, and few values name a pay field.
  const text = JSON.stringify(value);
  return PAY_FIELDS.some(field => text.includes(field))
    ? JSON.stringify(value, omitPayField)
    : text;
}

/** Throws when storing `request` would drop a part of it. */
export function assertCarriesNoPay({method, path, body = {}}) {
  const payField = PAY_FIELDS.find(field => body[field] !== undefined);
  if (payField) {
    throw new Error(
      `${method} ${path} carries ${payField}, so it must be sent online and not queued`,
    );
  }
}
