import { addDays, addMonths, toBusinessDate, toInstant } from '@chit/domain';
import type { Context } from '@chit/server/context.ts';
import { runInTransaction } from '@chit/server/database/transaction.ts';
import { createBranch } from '@chit/server/modules/branches/commands.ts';
import { saveCompanySettings } from '@chit/server/modules/company/save-company-settings.ts';
import { addOperator } from '@chit/server/modules/operators/commands.ts';
import { grantOperatorRole } from '@chit/server/modules/operators/roles.ts';
import { createPlan } from '@chit/server/modules/plans/commands.ts';
import type { Caller } from '@chit/server/security/caller.ts';

import type { ManualClock } from '../manual-clock.ts';
import {
  BRANCHES,
  COMMISSION_BASIS_POINTS,
  COMPANY,
  PLANS,
  type DemoPlan,
} from './demo-catalogue.ts';
import { DEMO_OPERATOR, DEMO_SUBSCRIBER } from './demo-users.ts';
import { prepareGroup } from './seed-group.ts';
import { seedQueues } from './seed-queues.ts';
import { MEMBERS, registerSubscriber, registerUser } from './seed-users.ts';
import type { Seeder, SeedStep } from './seeder.ts';
import { uploadSpecimenPdf } from './specimens.ts';

const HISTORY_MONTH_COUNT = 12;
const UNREAD_ALERT_DAY_COUNT = 9;
const SECOND_OPERATOR = { phone: '+919000000003', name: 'Revathi Menon' };

async function seedCompany(context: Context): Promise<Caller> {
  const { userId } = await registerUser(context, {
    phone: DEMO_OPERATOR.phone,
    name: DEMO_OPERATOR.name,
    email: 'ravi@example.com',
  });
  await runInTransaction(context, (transaction) =>
    grantOperatorRole(transaction, null, DEMO_OPERATOR.phone),
  );

  const operator: Caller = { userId, role: 'operator' };
  await registerUser(context, SECOND_OPERATOR);
  await addOperator(context, operator, SECOND_OPERATOR.phone);
  await saveCompanySettings(context, operator, COMPANY);
  for (const branch of BRANCHES) await createBranch(context, operator, branch);
  return operator;
}

async function seedSubscribers(context: Context, operator: Caller) {
  const demoSubscriber = await registerSubscriber(context, operator, {
    phone: DEMO_SUBSCRIBER.phone,
    name: DEMO_SUBSCRIBER.name,
    email: 'lakshmi@example.com',
  });
  const members: Caller[] = [];
  for (const person of MEMBERS) {
    members.push(await registerSubscriber(context, operator, person));
  }
  return { demoSubscriber, members, defaulterIds: members.slice(3, 5).map(({ userId }) => userId) };
}

async function preparePlan(seeder: Seeder, { groups, ...plan }: DemoPlan): Promise<SeedStep[]> {
  const { context, operator } = seeder;
  const { id: planId } = await createPlan(context, operator, {
    ...plan,
    commissionBasisPoints: COMMISSION_BASIS_POINTS,
    byeLawsFileId: await uploadSpecimenPdf(context, operator, 'PlanDocument', 'Bye-laws'),
    draftAgreementFileId: await uploadSpecimenPdf(
      context,
      operator,
      'PlanDocument',
      'Draft agreement',
    ),
  });
  const steps: SeedStep[] = [];
  for (const group of groups) {
    const { id: branchId } = await context.database
      .selectFrom('branches')
      .select('id')
      .where('name', '=', group.branchName)
      .executeTakeFirstOrThrow();
    steps.push(...(await prepareGroup(seeder, group, { planId, branchId })));
  }
  return steps;
}

/** The history's push messages and emails would otherwise all be sent at start-up. */
async function dismissPastMessages({ context, today }: Seeder): Promise<void> {
  await context.jobQueue.deleteAllJobs();
  await context.database
    .updateTable('alerts')
    .set(({ ref }) => ({ readAt: ref('createdAt') }))
    .where('createdAt', '<', toInstant(addDays(today, -UNREAD_ALERT_DAY_COUNT), '00:00'))
    .execute();
}

/** Fills an empty database. `clock` is the clock of `context`, whose workers are stopped. */
export async function seedDatabase(context: Context, clock: ManualClock): Promise<void> {
  const now = clock.getTime();
  const today = toBusinessDate(now);
  clock.setTime(toInstant(addMonths(today, -HISTORY_MONTH_COUNT), '10:00'));
  const operator = await seedCompany(context);
  const seeder = { context, clock, today, operator, ...(await seedSubscribers(context, operator)) };

  const steps: SeedStep[] = [];
  for (const plan of PLANS) steps.push(...(await preparePlan(seeder, plan)));
  const pastSteps = steps
    .filter(({ time }) => toBusinessDate(time) < today)
    .toSorted((first, second) => first.time.getTime() - second.time.getTime());
  for (const { time, run } of pastSteps) {
    clock.setTime(time);
    await run();
  }
  await dismissPastMessages(seeder);

  clock.setTime(now);
  await seedQueues(seeder);
}
