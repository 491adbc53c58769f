import {describeUnsentReason} from './describeUnsentReason';

test.each([
  ['expired', 'This organisation is read-only until its plan is renewed.'],
  ['active', 'The plan had expired. It is active again, so this can be sent now.'],
])(
  'explains a write that an expired plan refused while the plan is %s',
  (planStatus, expectedText) => {
    expect(describeUnsentReason({problem: {code: 'plan_expired'}}, {planStatus})).toBe(
      expectedText,
    );
  },
);
