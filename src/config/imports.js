/** The collections that can be imported. `needsFullScope` mirrors the server's rule. */
export const IMPORTABLE_COLLECTIONS = {
  employees: {
    singular: 'employee',
    plural: 'employees',
    requiredColumns: 'Name, Hire date',
    optionalColumns: 'E-mail, Department, Job title, Manager, Status, leave balances and pay',
    needsFullScope: true,
  },
  leads: {
    singular: 'lead',
    plural: 'leads',
    requiredColumns: 'Name',
    optionalColumns:
      'Company, E-mail, Phone, Source, Status, Value, Follow-up, Owner, Converted to',
  },
  accounts: {
    singular: 'customer',
    plural: 'customers',
    requiredColumns: 'Name',
    optionalColumns: 'Contact, E-mail, Phone',
  },
  assets: {
    singular: 'asset',
    plural: 'assets',
    requiredColumns: 'Tag, Name',
    optionalColumns: 'Category, Serial number, Condition, Assigned to, Notes',
  },
  ledger: {
    singular: 'entry',
    plural: 'entries',
    requiredColumns: 'Date, Type, Amount, Account, Category',
    optionalColumns: 'Memo',
    columnsNote: 'A bank statement works too, with signed amounts or money in and out.',
  },
};

export function canImport({hasPermission, getScope}, collection) {
  const definition = IMPORTABLE_COLLECTIONS[collection];
  return (
    Boolean(definition) &&
    hasPermission(`${collection}:create`) &&
    (!definition.needsFullScope || getScope(collection) === 'all')
  );
}
