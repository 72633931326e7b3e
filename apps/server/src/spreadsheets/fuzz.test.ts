import { readFixture } from '@chit/test/spreadsheets/files.ts';
import {
  parseGroupFile,
  parseStatementFile,
} from '@chit/test/spreadsheets/parse-without-worker.ts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { readBankStatement } from '../modules/bank-credits/statement/parse-bank-statement.ts';

const SEED = 20270109;
const byteArbitrary = fc.oneof(fc.constantFrom(...Buffer.from(',;\t\n"=-./ 019E')), fc.nat(255));

/** Generates copies of a fixture in which some bytes are overwritten. */
function createMutationArbitrary(path: string) {
  const originalBytes = readFixture(path);
  const editArbitrary = fc.tuple(fc.noBias(fc.nat(originalBytes.length - 1)), byteArbitrary);
  return fc.array(editArbitrary, { minLength: 1, maxLength: 8 }).map((edits) => {
    const bytes = Buffer.from(originalBytes);
    for (const [index, byte] of edits) bytes[index] = byte;
    return bytes;
  });
}

function expectFileRefusal(error) {
  expect(error).toMatchObject({ name: 'ApiError', code: expect.stringMatching(/^SPREADSHEET_/) });
}

function expectLocatedProblems(problems) {
  for (const problem of problems) {
    expect(problem.rowNumber).toBeGreaterThan(0);
    expect(problem.column).not.toBe('');
    expect(problem.code).toMatch(/^CELL_/);
  }
}

function expectValidStatement({ credits, unreadableRows }) {
  for (const credit of credits) {
    expect(credit.date).toMatch(/^20\d\d-\d\d-\d\d$/);
    expect(credit.amountPaise).toSatisfy(Number.isSafeInteger);
    expect(credit.amountPaise).toBeGreaterThan(0);
  }
  expectLocatedProblems(unreadableRows);
}

function expectValidGroupSheet({ tickets, problems }) {
  for (const ticket of tickets) {
    expect(ticket.ticketNumber).toBeGreaterThan(0);
    expect(ticket.discountPaise === null).toBe(ticket.prizedMonthNumber === null);
    if (ticket.holder.kind === 'subscriber') expect(ticket.holder.phone).toMatch(/^\+91\d{10}$/);
  }
  expectLocatedProblems(problems);
}

test.each([
  ['statements/canara-formula-cells.csv', 100, parseStatementFile, expectValidStatement],
  ['statements/hdfc-padded.txt', 100, parseStatementFile, expectValidStatement],
  ['statements/sbi-tab-separated.xls', 100, parseStatementFile, expectValidStatement],
  ['running-group.csv', 100, parseGroupFile, expectValidGroupSheet],
  // A corrupt binary file can exhaust the heap, so these need the worker.
  ['statements/hdfc-binary.xls', 3, readBankStatement, expectValidStatement],
  ['statements/icici-single-amount.xlsx', 3, readBankStatement, expectValidStatement],
])(
  'a mutated %s gives a valid result or a named refusal',
  async (path, numRuns, parseFile, expectValidResult) => {
    const property = fc.asyncProperty(createMutationArbitrary(path), (bytes) =>
      parseFile(bytes).then(expectValidResult, expectFileRefusal),
    );

    await fc.assert(property, { seed: SEED, numRuns });
  },
);
