import { createAlert } from '../../factories/alerts.ts';
import { closeAuction, createLiveAuction, submitBid } from '../../factories/auctions.ts';
import { createPdfFile } from '../../factories/files.ts';
import { createUnappliedPayment } from '../../factories/payments.ts';
import { createAcceptedSurety, createPayout, createRefund } from '../../factories/prizes.ts';
import { createRunningGroup } from '../../factories/running-groups.ts';
import { createTransferRequest } from '../../factories/service-requests.ts';
import { createSubscriber } from '../../factories/users.ts';
import type { TestServer } from '../../server/test-server.ts';

/** A subscriber with one of everything that a route can name. `ids` is keyed by parameter name. */
export async function createOwnedResources(server: TestServer) {
  const subscriber = await createSubscriber(server, { name: 'Vasundhara Owner' });
  const group = await createRunningGroup(server, { subscribers: [subscriber, subscriber] });
  const [owner, secondTicket, otherMember] = group.members;
  const recipient = await createSubscriber(server);
  const request = await createTransferRequest(server, secondTicket, recipient);

  const auction = await createLiveAuction(server, group);
  await submitBid(owner, auction, 75_000_00);
  await closeAuction(server, auction);
  await createAcceptedSurety(server, owner);
  await createPayout(server, owner.membershipId);

  const payment = await createUnappliedPayment(server, owner);
  const refund = await createRefund(server, payment.id);

  const ids = {
    alertId: (await createAlert(server, owner)).id,
    auctionId: auction.id,
    fileId: await createPdfFile(server, owner, 'SuretyDocument'),
    groupId: group.id,
    membershipId: owner.membershipId,
    paymentId: payment.id,
    planId: group.planId,
    refundId: refund.id,
    requestId: request.id,
    sourceId: payment.id,
    userId: owner.userId,
  };
  return { owner, otherMember, recipient, ids };
}
