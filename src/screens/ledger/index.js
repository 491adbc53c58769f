import {LedgerEntryDetailScreen} from './LedgerEntryDetailScreen';
import {LedgerEntryFormScreen} from './LedgerEntryFormScreen';
import {LedgerScreen} from './LedgerScreen';

export const LEDGER_SCREENS = [
  {name: 'Ledger', getComponent: () => LedgerScreen, permission: 'ledger:view'},
  {
    name: 'LedgerEntryDetail',
    getComponent: () => LedgerEntryDetailScreen,
    permission: 'ledger:view',
  },
  {name: 'LedgerEntryForm', getComponent: () => LedgerEntryFormScreen, permission: 'ledger:view'},
];
