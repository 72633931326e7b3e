export const operatorPayments = {
  errors: {
    BANK_REFERENCE_USED: 'This bank reference already confirms another payment.',
  },
};
