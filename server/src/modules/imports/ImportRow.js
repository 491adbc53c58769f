import {ApiError} from '../../errors.js';
import {setFieldValue} from '../exports/columns.js';

/** A row of the file on its way to becoming a record. */
export class ImportRow {
  /** The record's fields, as the collection's create schema names them. */
  values = {};
  /** @type {{field: string | null, code: string, detail: string}[]} */
  problems = [];

  /** `mapping` holds the field of each of `cells`, and `defaults` the text of fields without a column. */
  constructor(row, mapping, defaults) {
    this.number = row.number;
    this.cells = row.cells;
    this.formulaErrors = row.formulaErrors;
    this.convertedCellCount = row.convertedCellCount ?? 0;
    this.conversionProblem = row.conversionProblem;
    this.mapping = mapping;
    this.defaults = defaults;
  }

  /** Returns "" for an empty cell and for a field that has neither a column nor a default. */
  getCell(field) {
    return this.cells[this.mapping.indexOf(field)] ?? this.defaults[field] ?? '';
  }

  hasFormulaError(field) {
    return Boolean(this.formulaErrors?.includes(this.getCell(field)));
  }

  setValue(field, value) {
    setFieldValue(this.values, field, value);
  }

  /** Keeps only a field's first problem, which causes its later ones. */
  addProblem(field, code, detail) {
    if (!this.problems.some(problem => problem.field === field)) {
      this.problems.push({field, code, detail});
    }
  }

  /** Runs one of the forms' rules and records its refusal, at `field` if the refusal names none. */
  applyRule(rule, field = null) {
    try {
      rule();
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      this.addProblem(error.extensions.errors?.[0].field ?? field, error.code, error.message);
    }
  }
}
