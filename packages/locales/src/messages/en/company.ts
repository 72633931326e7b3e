export const company = {
  errors: {
    COMPANY_NOT_CONFIGURED: 'The branch has not entered the company details yet.',
  },
};
