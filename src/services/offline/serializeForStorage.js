const PAY_FIELDS = ['baseSalary', 'recurringAllowance', 'recurringDeduction'];

/** AsyncStorage is not encrypted, so pay figures are left out of everything written to it. */
export function serializeForStorage(value) {
  return JSON.stringify(value, (key, fieldValue) =>
    PAY_FIELDS.includes(key) ? undefined : fieldValue,
  );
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
