import type { PlanTag } from '@chit/domain';

export const COMPANY = {
  name: 'Sample Chits & Co',
  gstNumber: '33AAACS1234A1ZS',
  gstBasisPoints: 1800,
  // No bank has the handle `example`, so a UPI app on a real phone cannot pay this address.
  upiAddress: 'samplechits@example',
  upiMerchantCode: null,
  upiLimitPaise: 1_00_000_00,
  payeeName: 'Sample Chits & Co',
  accountNumber: '00000012345678',
  ifsc: 'DEMO0000001',
  payoutPeriodDays: 7,
  tollFreeNumber: '1800 000 0000',
  whatsappPhone: '+919000000000',
};

const hours = 'Mon to Sat, 10 am to 6 pm';

// prettier-ignore
export const BRANCHES = [
  { name: 'T. Nagar', city: 'Chennai', address: '12, Usman Road', hours, latitude: 13.0418, longitude: 80.2341 },
  { name: 'R.S. Puram', city: 'Coimbatore', address: '48, D.B. Road', hours, latitude: 11.0089, longitude: 76.9507 },
  { name: 'Jayanagar', city: 'Bengaluru', address: '7, 11th Main Road', hours, latitude: 12.9299, longitude: 77.5826 },
  { name: 'Ameerpet', city: 'Hyderabad', address: '203, Main Road', hours, latitude: 17.4375, longitude: 78.4483 },
  { name: 'Swaraj Round', city: 'Thrissur', address: '15, Round South', hours, latitude: 10.5241, longitude: 76.2141 },
];

export interface DemoGroup {
  code: string;
  branchName: string;
  /** How long before today its first instalment was due. Negative for a group that is Open. */
  ageMonths: number;
  /** Moves its due days earlier than today's day of the month. */
  ageDays?: number;
  foremanMonthNumber?: number;
  /** Tickets sold so far in an Open group. */
  soldCount?: number;
  /** The demo subscriber holds a ticket, which wins `prizedMonthNumber`. */
  demoTicket?: { prizedMonthNumber?: number };
  /** One member stopped paying and was removed, and another is Overdue. */
  hasDefaulters?: boolean;
}

export interface DemoPlan {
  name: string;
  chitValuePaise: number;
  memberCount: number;
  tags: PlanTag[];
  groups: DemoGroup[];
}

export const COMMISSION_BASIS_POINTS = 500;

/** The simulator opens auctions only in groups whose registration number starts with this. */
export const DEMO_REGISTRATION_PREFIX = 'DEMO/';

// prettier-ignore
export const PLANS: DemoPlan[] = [
  {
    name: 'Deepam', chitValuePaise: 2_00_000_00, memberCount: 5, tags: ['Trending'],
    groups: [{ code: 'DP-01', branchName: 'T. Nagar', ageMonths: 9 }],
  },
  {
    name: 'Akshaya', chitValuePaise: 2_00_000_00, memberCount: 20, tags: ['Popular', 'Dividend'],
    groups: [
      { code: 'AK-07', branchName: 'T. Nagar', ageMonths: 10, ageDays: 12, demoTicket: { prizedMonthNumber: 3 } },
      { code: 'AK-09', branchName: 'T. Nagar', ageMonths: -2, soldCount: 8 },
    ],
  },
  {
    name: 'Suvarna', chitValuePaise: 5_00_000_00, memberCount: 50, tags: ['Popular', 'Trending'],
    groups: [
      { code: 'SV-12', branchName: 'T. Nagar', ageMonths: 3, demoTicket: {} },
      { code: 'SV-15', branchName: 'T. Nagar', ageMonths: -1, soldCount: 44 },
    ],
  },
  {
    name: 'Vyapar', chitValuePaise: 10_00_000_00, memberCount: 20, tags: ['Popular', 'Growth'],
    groups: [
      { code: 'VY-04', branchName: 'T. Nagar', ageMonths: 4, ageDays: 8, foremanMonthNumber: 2, demoTicket: { prizedMonthNumber: 5 }, hasDefaulters: true },
      { code: 'VY-06', branchName: 'R.S. Puram', ageMonths: -2, soldCount: 11 },
    ],
  },
  {
    name: 'Samruddhi', chitValuePaise: 25_00_000_00, memberCount: 50, tags: ['Growth', 'Dividend'],
    groups: [{ code: 'SM-02', branchName: 'Jayanagar', ageMonths: -2, soldCount: 6 }],
  },
  {
    name: 'Udyog', chitValuePaise: 50_00_000_00, memberCount: 40, tags: ['Growth', 'Trending'],
    groups: [{ code: 'UD-01', branchName: 'Ameerpet', ageMonths: -3, soldCount: 3 }],
  },
  {
    name: 'Kubera', chitValuePaise: 1_00_00_000_00, memberCount: 50, tags: ['Growth', 'Dividend'],
    groups: [{ code: 'KB-01', branchName: 'Swaraj Round', ageMonths: -3, soldCount: 2 }],
  },
];
