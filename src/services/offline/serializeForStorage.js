const PAY_FIELDS = ['baseSalary', 'recurringAllowance', 'recurringDeduction'];

/** AsyncStorage is not encrypted, so pay figures are left out of everything written to it. */
export function serializeForStorage(value) {
  return JSON.stringify(value, (key, fieldValue) =>
    PAY_FIELDS.includes(key) ? undefined : fieldValue,
  );
}
