export const plans = {
  errors: {
    PLAN_VALUE_OUT_OF_RANGE: 'The chit value must be from ₹2 lakh to ₹1 crore.',
    PLAN_VALUE_NOT_WHOLE_THOUSANDS: 'The chit value must be a multiple of ₹1,000.',
    PLAN_MEMBER_COUNT_OUT_OF_RANGE: 'A plan has 2 to 120 members.',
    PLAN_VALUE_NOT_DIVISIBLE: 'The chit value does not divide equally among this many members.',
    PLAN_COMMISSION_OUT_OF_RANGE: 'The commission can be at most 5%.',
    PLAN_TERMS_FROZEN:
      'A group of this plan has opened, so its terms are fixed. For other terms, make a new plan.',
    PLAN_CONFLICTS_WITH_GROUP:
      "These terms do not fit the maximum discount or company's month of {{groupCode}}. Edit that group first.",
  },
  auditMessages: {
    planCreated: 'Created the plan {{planName}}',
    planUpdated: 'Edited the plan {{planName}}',
  },
};
