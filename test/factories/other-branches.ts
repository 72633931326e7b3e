import type { TestServer } from '../server/test-server.ts';

const BRANCHES = [
  {
    name: 'R.S. Puram',
    city: 'Coimbatore',
    address: '214, D.B. Road, R.S. Puram',
    hours: 'Mon to Sat, 9:30 am to 5:30 pm',
    latitude: 11.0089,
    longitude: 76.9504,
  },
  {
    name: 'Ernakulam',
    city: 'Kochi',
    address: 'First floor, 40/1182, M.G. Road, Ernakulam',
    hours: 'Mon to Fri, 10 am to 5 pm',
    latitude: 9.973,
    longitude: 76.29,
  },
];

/** Adds branches in two cities besides that of `setUpCompany`. */
export async function createOtherBranches(server: TestServer) {
  await server.database.insertInto('branches').values(BRANCHES).execute();
}
