import {useState} from 'react';
import {useLocaleOptionsQuery} from '../../services/api/tenants';
import {formatTimeZone} from '../../utils/dates';
import {matchesSearch} from '../../utils/text';
import {SearchSheet} from '../sheets/SearchSheet';
import {SheetField} from './SheetField';

const COMMON_CURRENCY_CODES = ['GBP', 'EUR', 'USD'];

function listCurrencyOptions({currencies}) {
  const isCommon = currency => Number(COMMON_CURRENCY_CODES.includes(currency.code));
  return [...currencies]
    .sort(
      (first, second) =>
        isCommon(second) - isCommon(first) || first.name.localeCompare(second.name),
    )
    .map(({code, name}) => ({value: code, label: `${name} (${code})`}));
}

function listTimeZoneOptions({timeZones}) {
  return timeZones.map(timeZone => ({value: timeZone, label: formatTimeZone(timeZone)}));
}

function LocaleSheet({listLocaleOptions, ...sheetProps}) {
  const [search, setSearch] = useState('');
  const query = useLocaleOptionsQuery();
  const options =
    query.data &&
    listLocaleOptions(query.data).filter(option => matchesSearch(option.label, search));
  return (
    <SearchSheet
      {...sheetProps}
      optionsQuery={{...query, data: options}}
      search={search}
      onSearch={setSearch}
    />
  );
}

function CurrencySheet(props) {
  return <LocaleSheet {...props} listLocaleOptions={listCurrencyOptions} />;
}

function TimeZoneSheet(props) {
  return <LocaleSheet {...props} listLocaleOptions={listTimeZoneOptions} />;
}

export function CurrencyField(props) {
  const {data} = useLocaleOptionsQuery();
  const getText = code =>
    (data && listCurrencyOptions(data).find(option => option.value === code)?.label) ?? code;
  return (
    <SheetField
      name="currency"
      label="Currency"
      Sheet={CurrencySheet}
      getText={getText}
      {...props}
    />
  );
}

export function TimeZoneField(props) {
  return (
    <SheetField
      name="timeZone"
      label="Time zone"
      Sheet={TimeZoneSheet}
      getText={formatTimeZone}
      {...props}
    />
  );
}
