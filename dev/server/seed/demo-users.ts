export const DEMO_SUBSCRIBER = {
  phone: '+919000000002',
  name: 'Lakshmi Raman',
  description: 'subscriber with NPS, SB and PS tickets; an auction opens when she signs in',
};

export const DEMO_OPERATOR = {
  phone: '+919000000001',
  name: 'Ravi Shankar',
  description: 'operator (More, then Branch desk)',
};

/** The development server prints these at start-up. */
export const DEMO_USERS = [DEMO_SUBSCRIBER, DEMO_OPERATOR];

/** The simulator acts only for users whose number starts with this. */
export const SIMULATED_PHONE_PREFIX = '+919000001';
