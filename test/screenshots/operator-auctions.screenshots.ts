import { buildAuctionCalendar, toInstant } from '@chit/domain';

import { uploadDocument } from '../browser/support/user-actions.ts';
import {
  closeAuction,
  createLiveAuction,
  readEvents,
  scheduleAuction,
  submitBid,
} from '../factories/auctions.ts';
import { createSecondBranch } from '../factories/company.ts';
import { createRunningGroup } from '../factories/running-groups.ts';
import { getDefaultOperator } from '../factories/users.ts';
import { test } from './support/fixtures.ts';

const QUERY_STATES = ['loading', 'error', 'offline'];
const SUVARNA = { code: 'SV-12', memberCount: 50, vacantCount: 42 };
const VYAPAR = {
  planName: 'Vyapar',
  code: 'VY-04',
  chitValuePaise: 10_00_000_00,
  memberCount: 40,
  vacantCount: 34,
};
const SAMRUDDHI = {
  planName: 'Samruddhi',
  code: 'SM-02',
  chitValuePaise: 1_00_00_000_00,
  memberCount: 25,
  vacantCount: 20,
};

function selectTab(key) {
  return ({ page, t }) => page.getByRole('tab', { name: t(`operatorAuctions.${key}`) }).click();
}

function pressContinue({ page, t }) {
  return page.getByRole('button', { name: t('ui.actions.continue') }).click();
}

async function createAuctionWithBids(server, group, discountsPaise) {
  const auction = await createLiveAuction(server, group);
  for (const [index, discountPaise] of discountsPaise.entries()) {
    server.clock.advanceTime(27_000);
    await submitBid(group.members[index], auction, discountPaise);
  }
  for (const member of group.members) await readEvents(member, auction);
  return auction;
}

test('auction monitor', async ({ server, captureScreen }) => {
  const scene = { user: await getDefaultOperator(server), path: '/operator/auctions' };
  await captureScreen('auction-monitor', 'empty', scene);

  await createSecondBranch(server);
  const samruddhi = await createRunningGroup(server, SAMRUDDHI);
  const tiedAuction = await createAuctionWithBids(
    server,
    samruddhi,
    [25_00_000_00, 40_00_000_00, 40_00_000_00],
  );
  await closeAuction(server, tiedAuction);
  const vyapar = await createRunningGroup(server, VYAPAR);
  await closeAuction(
    server,
    await createAuctionWithBids(server, vyapar, [2_10_000_00, 2_70_000_00]),
  );
  await scheduleAuction(server, vyapar, { startsAt: toInstant('2027-02-10', '19:00') });
  const overdueGroup = {
    planName: 'Akshaya',
    code: 'AK-07',
    chitValuePaise: 2_00_000_00,
    startDate: '2026-12-01',
    pastMonths: [{}],
  };
  await closeAuction(
    server,
    await createLiveAuction(server, await createRunningGroup(server, overdueGroup)),
  );
  await createRunningGroup(server, { ...SUVARNA, code: 'SV-14', vacantCount: 49 });
  const suvarna = await createRunningGroup(server, SUVARNA);
  await createAuctionWithBids(server, suvarna, [65_000_00, 70_000_00, 73_000_00, 74_500_00]);

  await captureScreen('auction-monitor', 'default', {
    ...scene,
    variants: 'all',
    states: QUERY_STATES,
  });
  for (const tab of ['unscheduled', 'closed']) {
    await captureScreen('auction-monitor', tab, {
      ...scene,
      variants: 'narrow',
      interact: selectTab(`tabs.${tab}`),
    });
  }
  await captureScreen('auction-minutes', 'default', {
    ...scene,
    async interact(app) {
      await selectTab('tabs.closed')(app);
      await app.page
        .getByRole('button', { name: app.t('operatorAuctions.actions.minutes') })
        .nth(1)
        .click();
      await app.page.getByAltText('Page 1').waitFor();
    },
  });
});

test('auction calendar and scheduler', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const pastMonths = [{ discountPaise: 1_40_000_00 }, { discountPaise: 1_22_500_00 }];
  const group = await createRunningGroup(server, {
    code: 'SV-12',
    memberCount: 10,
    foremanMonthNumber: 5,
    pastMonths,
  });
  await closeAuction(server, await createAuctionWithBids(server, group, [98_000_00]));
  for (const start of buildAuctionCalendar([4, 6], { date: '2027-02-10', time: '18:30' })) {
    await scheduleAuction(server, group, start);
  }
  const calendar = { user, path: `/operator/groups/${group.id}/schedule`, variants: 'narrow' };
  await captureScreen('auction-calendar', 'default', { ...calendar, states: QUERY_STATES });
  await captureScreen('auction-calendar', 'results', {
    ...calendar,
    interact: selectTab('calendar.tabs.settled'),
  });

  const vyapar = await createRunningGroup(server, { ...VYAPAR, pastMonths: [{}] });
  const scheduler = { user, path: `/operator/groups/${vyapar.id}/new-auctions` };
  await captureScreen('auction-scheduler', 'default', {
    ...scheduler,
    variants: 'narrow',
    states: QUERY_STATES,
  });
  await captureScreen('auction-scheduler', 'invalid', {
    ...scheduler,
    async interact(app) {
      await app.page
        .getByLabel(app.t('operatorAuctions.scheduler.date', { monthNumber: 2 }))
        .fill('10012028');
      await pressContinue(app);
    },
  });
  await captureScreen('auction-scheduler', 'confirm', {
    ...scheduler,
    variants: 'narrow',
    states: ['submitting'],
    async interact(app) {
      await app.page.getByText(app.t('operatorAuctions.scheduler.allMonthsHint')).click();
      await pressContinue(app);
    },
  });
  await captureScreen('auction-scheduler', 'already-handled', {
    ...scheduler,
    async interact(app) {
      await pressContinue(app);
      await scheduleAuction(server, vyapar);
      await app.page.getByText(app.t('errors.ALREADY_HANDLED')).waitFor();
    },
  });
});

test('rescheduling an auction', async ({ server, captureScreen }) => {
  const auction = await createAuctionWithBids(
    server,
    await createRunningGroup(server, SUVARNA),
    [74_500_00],
  );
  const scene = {
    user: await getDefaultOperator(server),
    path: `/operator/auctions/${auction.id}/reschedule`,
  };

  await captureScreen('reschedule-auction', 'default', {
    ...scene,
    variants: 'narrow',
    states: QUERY_STATES,
  });
  await captureScreen('reschedule-auction', 'invalid', { ...scene, interact: pressContinue });
  await captureScreen('reschedule-auction', 'confirm', {
    ...scene,
    states: ['submitting'],
    async interact(app) {
      await app.page.getByText(app.t('operatorAuctions.reschedule.reasons.network')).click();
      await pressContinue(app);
    },
  });
  await closeAuction(server, auction);
  await captureScreen('reschedule-auction', 'blocked', scene);
});

test('moving an auction earlier', async ({ server, captureScreen }) => {
  const auction = await scheduleAuction(server, await createRunningGroup(server, SUVARNA));

  await captureScreen('reschedule-auction', 'scheduled', {
    user: await getDefaultOperator(server),
    path: `/operator/auctions/${auction.id}/reschedule`,
    variants: 'narrow',
  });
});

test('advance bid on written authority', async ({ server, captureScreen }) => {
  const auction = await scheduleAuction(server, await createRunningGroup(server, SUVARNA));
  const scene = {
    user: await getDefaultOperator(server),
    path: `/operator/auctions/${auction.id}/advance-bid`,
  };

  await captureScreen('authorized-bid', 'default', {
    ...scene,
    variants: 'narrow',
    states: QUERY_STATES,
  });
  await captureScreen('authorized-bid', 'invalid', { ...scene, interact: pressContinue });
  await captureScreen('authorized-bid', 'confirm', {
    ...scene,
    states: ['submitting'],
    async interact(app) {
      const { page, t } = app;
      await page.getByText(t('ui.actions.choose'), { exact: true }).click();
      await page.getByRole('radio', { name: /^03/ }).click();
      await page.getByLabel(t('operatorAuctions.advanceBid.maximum')).fill('1,10,000');
      await uploadDocument(app);
      await pressContinue(app);
    },
  });
});
