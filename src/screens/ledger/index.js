import {LedgerEntryDetailScreen} from './LedgerEntryDetailScreen';
import {LedgerEntryFormScreen} from './LedgerEntryFormScreen';
import {LedgerScreen} from './LedgerScreen';

export const LEDGER_SCREENS = [
  {name: 'Ledger', component: LedgerScreen, permission: 'ledger:view'},
  {name: 'LedgerEntryDetail', component: LedgerEntryDetailScreen, permission: 'ledger:view'},
  {name: 'LedgerEntryForm', component: LedgerEntryFormScreen, permission: 'ledger:view'},
];
