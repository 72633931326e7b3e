import { expect, onTestFinished, test } from 'vitest';

import { createPriorityGate } from './priority-gate.ts';

const URGENT_QUEUE = { name: 'urgent', isUrgent: true };
const ORDINARY_QUEUE = { name: 'ordinary' };

async function listAdmissions(queues) {
  const gate = createPriorityGate();
  const names = [];
  await Promise.all(
    queues.map((queue) => gate.waitForAdmission(queue).then(() => names.push(queue.name))),
  );
  return names;
}

test('holds an ordinary job until the urgent jobs around it have started', async () => {
  const names = await listAdmissions([URGENT_QUEUE, ORDINARY_QUEUE, URGENT_QUEUE]);

  expect(names).toEqual(['urgent', 'urgent', 'ordinary']);
});

test('admits an ordinary job at once when no urgent job precedes it', async () => {
  const names = await listAdmissions([ORDINARY_QUEUE, URGENT_QUEUE]);

  expect(names).toEqual(['ordinary', 'urgent']);
});

test('admits an ordinary job although urgent jobs never stop starting', async () => {
  const gate = createPriorityGate();
  await gate.waitForAdmission(URGENT_QUEUE);
  const timer = setInterval(() => gate.waitForAdmission(URGENT_QUEUE), 10);
  onTestFinished(() => clearInterval(timer));

  await expect(gate.waitForAdmission(ORDINARY_QUEUE)).resolves.toBeUndefined();
});
