export const company = {
  title: 'Company details',
  saved: 'Company details saved',
  sections: {
    company: 'Company and GST',
    payee: 'Where subscribers pay',
    limits: 'Limits',
    support: 'Support numbers',
  },
  payeeWarning: 'A change here needs an OTP, and every operator is alerted.',
  name: 'Company name',
  nameHint: 'Printed on receipts and agreements',
  gstNumber: 'GST number',
  gstRate: 'GST on commission',
  payeeName: 'Name on the bank account',
  upiAddress: 'UPI ID',
  upiAddressHint: 'Use a merchant UPI ID. UPI apps may refuse a personal one.',
  merchantCode: 'Merchant code (optional)',
  upiLimit: 'Largest UPI payment',
  payoutPeriod: 'Days to pay a prize',
  payoutPeriodHint: 'Counted from the day the surety is accepted',
  helpline: 'Toll-free or office number',
  whatsapp: 'WhatsApp number',
  confirmTitle: 'Change where subscribers pay?',
  errors: {
    COMPANY_NOT_CONFIGURED: 'The branch has not entered the company details yet.',
    COMPANY_CODE_REQUIRED: 'This changes where subscribers pay. Save again to get an OTP.',
    COMPANY_GST_NUMBER_INVALID: 'Enter a 15-character GST number, like 33AAACS1234A1ZS',
    COMPANY_UPI_ADDRESS_INVALID: 'Enter a UPI ID, like chits@okhdfcbank',
    COMPANY_MERCHANT_CODE_INVALID: 'Enter the 4 digits that your bank gave you',
    COMPANY_HELPLINE_INVALID: 'Enter the full number, like 1800 425 1234',
  },
  alertMessages: {
    payeeChanged: {
      title: "The company's payment details were changed",
      body: '{{operatorName}} set them to {{payeeName}}, {{upiAddress}}, {{account}}. If you did not expect this, check now.',
    },
  },
  auditMessages: {
    companySaved:
      'Saved the details of {{name}}: GST {{gstBasisPoints, percent}}, UPI limit {{upiLimitPaise, rupees}}, {{payoutPeriodDays}}-day payout period',
    payeeChanged: 'Changed where subscribers pay to {{payeeName}}, {{upiAddress}}, {{account}}',
  },
};
