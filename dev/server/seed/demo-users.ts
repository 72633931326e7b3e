export const DEMO_OPERATOR = {
  phone: '+919000000001',
  name: 'Ravi Shankar',
  description: 'operator',
};

/** The development server prints these at start-up. */
export const DEMO_USERS = [DEMO_OPERATOR];
