import {EntryDetailScreen} from './EntryDetailScreen';
import {EntryFormScreen} from './EntryFormScreen';
import {LedgerScreen} from './LedgerScreen';

export const LEDGER_SCREENS = [
  {name: 'Ledger', component: LedgerScreen, permission: 'ledger:view'},
  {name: 'LedgerEntryDetail', component: EntryDetailScreen, permission: 'ledger:view'},
  {name: 'LedgerEntryForm', component: EntryFormScreen, permission: 'ledger:view'},
];
