export const plans = {
  title: 'Plans',
  plan: 'Plan',
  newPlan: 'New plan',
  editPlan: 'Edit plan',
  groupCount_one: '{{count}} group',
  groupCount_other: '{{count}} groups',
  byeLaws: 'Bye-laws',
  draftAgreement: 'Draft agreement',
  terms: {
    chitValue: 'Chit value',
    monthlyUpTo: 'Monthly, up to',
    months: 'Months',
    members: 'Members',
    commission: 'Commission',
  },
  empty: {
    title: 'No plans yet',
    message: 'A plan sets the chit value, members and commission for its groups.',
  },
  editor: {
    name: 'Plan name',
    membersHint: 'The chit runs for this many months.',
    previewHint: 'Enter the value, members and commission to see the instalment.',
    instalment: 'Monthly instalment, before dividend',
    monthlyCommission: 'Commission a month',
    tags: 'Show to subscribers under',
    documentsHint: 'Subscribers read both documents before they join.',
    saved: 'Plan saved',
  },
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
