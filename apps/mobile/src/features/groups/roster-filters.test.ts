import { searchRoster } from './roster-filters';

const ROSTER = [
  { ticketNumber: 7, holderName: 'Lakshmi Raman', holderPhone: '+919876543210' },
  { ticketNumber: 17, holderName: null, holderPhone: null },
];

test.each([
  ['07', [7]],
  ['17', [17]],
  [' raman', [7]],
  ['98765 43210', [7]],
  ['', [7, 17]],
])('finds %j in tickets %j', (searchText, expectedTicketNumbers) => {
  const entries = searchRoster(ROSTER, searchText);

  expect(entries.map(({ ticketNumber }) => ticketNumber)).toEqual(expectedTicketNumbers);
});
