import {useMemo} from 'react';
import {defineCollection} from './hooks/defineCollection';
import {
  compareByName,
  defineNameDirectory,
  useNameDirectoryQuery,
  useNameLookup,
  useNamePrediction,
} from './hooks/nameDirectories';
import {useListQuery} from './hooks/useListQuery';
import {useQueuedWrites} from './hooks/useQueuedWrites';
import {useRecordQuery} from './hooks/useRecordQuery';
import {extractDigits} from './leadRules';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const ACCOUNTS = defineCollection({
  name: 'accounts',
  getSearchText: account =>
    [
      account.name,
      account.contactName,
      account.contactEmail,
      account.contactPhone,
      extractDigits(account.contactPhone),
    ].join(' '),
  getComparator: () => compareByName,
});

export const ACCOUNT_NAMES = defineNameDirectory(ACCOUNTS);

/**
 * @param {import('./schema').operations['listAccounts']['parameters']['query']} filters
 * @returns {{data?: Schemas['Account'][]}}
 */
export function useAccountsQuery(filters) {
  return useListQuery(ACCOUNTS, filters);
}

/** @returns {{data?: Schemas['Account']}} */
export function useAccountQuery(id) {
  return useRecordQuery(ACCOUNTS, id);
}

/**
 * @param {import('./schema').operations['listAccountNames']['parameters']['query']} filters
 * @returns {{data?: Schemas['DirectoryAccount'][]}}
 */
export function useAccountNamesQuery(filters) {
  return useNameDirectoryQuery(ACCOUNT_NAMES, filters);
}

export function useAccountNameLookup() {
  return useNameLookup(ACCOUNT_NAMES);
}

export function useAccountNamePrediction() {
  return useNamePrediction(ACCOUNT_NAMES, 'accountId', 'accountName');
}

export function useAccountWrites() {
  const writes = useQueuedWrites(ACCOUNTS);
  return useMemo(
    () => ({
      /** @param {Schemas['AccountCreate']} body */
      createAccount: body => writes.createRecord({label: `New customer: ${body.name}`, body}),
      /** @param {Schemas['AccountUpdate']} body */
      updateAccount: (account, body) =>
        writes.updateRecord({label: `Change to customer: ${account.name}`, id: account.id, body}),
      deleteAccount: account =>
        writes.deleteRecord({label: `Delete customer: ${account.name}`, id: account.id}),
    }),
    [writes],
  );
}
