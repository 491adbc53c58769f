const FILE_HAS_CHANGED = 'Your records changed after this file was checked. Review it again.';

export const IMPORT_MESSAGES = {
  ambiguous_account: 'More than one customer has this name. Rename one of them first.',
  ambiguous_person: 'More than one person has this name. Use their e-mail address.',
  balance_row: 'This looks like a balance, not a payment. Remove it from the file.',
  column_not_permitted: "Your role can't import this column.",
  column_required: 'Choose the column that holds this.',
  converted_lead: 'A converted lead needs both this status and its customer under “Converted to”.',
  file_has_no_rows: 'This file needs a row of headings with at least one row below it.',
  file_not_utf8:
    "This file isn't an Excel workbook or UTF-8 text. Save it as .xlsx or as “CSV UTF-8”.",
  formula_error: 'The formula in this cell has no result. Correct it or type the value.',
  import_ambiguous: FILE_HAS_CHANGED,
  import_has_duplicates: FILE_HAS_CHANGED,
  import_in_progress:
    'Another file is being imported for this organisation. Try again in a moment.',
  import_invalid: FILE_HAS_CHANGED,
  inactive_member: 'This member has been deactivated.',
  invalid_amount: "This isn't an amount in your organisation's currency.",
  invalid_date: "This isn't a date. Write it like 2026-03-25.",
  invalid_mapping: "The columns don't match this file. Choose the file again.",
  invalid_number: "This isn't a number.",
  negative_amount: "An amount can't be negative.",
  repeated_value: 'An earlier row has the same value, and each must be different.',
  rounded_number:
    'Your spreadsheet shortened this number. Format the column as text and type it again.',
  too_many_cells: 'This row has more cells than there are headings.',
  too_many_columns: "This file has more than 200 columns. Remove the ones you don't need.",
  too_many_rows: 'This file has more than 50,000 rows. Split it into smaller files.',
  total_row: 'This looks like a row of totals. Remove it from the file.',
  two_amounts: 'This row has both money in and money out. Split it into two rows.',
  unknown_choice: "This isn't one of the choices.",
  unknown_person: 'Nobody with this name or e-mail address was found.',
  unmatched_quote: ({row}) => `Row ${row} has an unmatched quotation mark.`,
  value_required: "This can't be empty.",
  workbook_too_large: 'This workbook holds too much data. Save the rows you need as a CSV file.',
  workbook_unreadable: "This workbook can't be read. Save it again as .xlsx or CSV.",
};
