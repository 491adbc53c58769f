export const PAYROLL_MESSAGES = {
  payroll_finalised: "This run is finalised, so it can't be changed.",
  payroll_outdated:
    'Pay or leave has changed since this draft was calculated. Recalculate it first.',
  payroll_overlap: 'Another run already covers some of these dates.',
};
