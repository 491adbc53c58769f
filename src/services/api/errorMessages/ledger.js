export const LEDGER_MESSAGES = {
  payroll_already_recorded: 'This payroll run is already recorded as an expense.',
  payroll_entry_locked: "This expense comes from a payroll run, so its amount can't be changed.",
  payroll_not_finalised: 'Finalise this payroll run before recording it.',
  payroll_total_zero: 'This payroll run pays nothing, so there is no expense to record.',
};
