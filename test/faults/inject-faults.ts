import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { CLOSING_HEARTBEAT_WINDOW_MS } from '@chit/domain';

import type { LocalService, ServiceState } from '../local-services/local-service.ts';
import type { SeededRandom } from '../support/seeded-random.ts';
import { waitUntil } from '../support/wait-until.ts';
import { killAtBreakpoint, type BreakpointName } from './breakpoints.ts';
import type { Cluster } from './cluster.ts';

/** Resolves to false when the load gave the fault nothing to interrupt. */
type Fault = (cluster: Cluster, random: SeededRandom) => Promise<boolean>;

/** One fault in this many is long enough for the outage rule to reschedule auctions. */
const LONG_OUTAGE_INTERVAL = 60;

async function interruptServices(
  services: LocalService[],
  state: ServiceState,
  durationMs: number,
) {
  for (const service of services) service.setState(state);
  await waitForTimeout(durationMs);
  for (const service of services) service.setState('available');
  return true;
}

function cutAllDatabaseConnections({ nodes }: Cluster, durationMs: number) {
  const proxies = nodes.map(({ databaseProxy }) => databaseProxy);
  return interruptServices(proxies, 'disconnecting', durationMs);
}

function buildBreakpointKill(name: BreakpointName): Fault {
  return async (cluster) => {
    const node = await killAtBreakpoint(cluster, name);
    await node?.restart();
    return node !== undefined;
  };
}

function buildServiceOutage(name: 'sms' | 'push' | 'mail' | 'storage'): Fault {
  return ({ services }, random) => {
    const state = random.pickItem<ServiceState>(['failing', 'hanging', 'disconnecting']);
    return interruptServices([services[name]], state, random.pickInteger(1000, 2000));
  };
}

const FAULTS: Record<string, Fault> = {
  async kill({ nodes }, random) {
    const node = random.pickItem(nodes);
    await node.kill();
    await node.restart();
    return true;
  },
  killDuringBid: buildBreakpointKill('bid'),
  killDuringConfirmation: buildBreakpointKill('confirmation'),
  killDuringJob: buildBreakpointKill('job'),
  killDuringSettlement: buildBreakpointKill('settlement'),
  cutDatabaseForOneNode({ nodes }, random) {
    const { databaseProxy } = random.pickItem(nodes);
    return interruptServices([databaseProxy], 'disconnecting', random.pickInteger(100, 1500));
  },
  cutDatabaseForAllNodes: (cluster, random) =>
    cutAllDatabaseConnections(cluster, random.pickInteger(100, 1500)),
  async dropResponses({ nodes }, random) {
    const { controls } = random.pickItem(nodes).apiProxy;
    const initialCount = controls.droppedResponseCount;
    controls.isDroppingResponses = true;
    await waitUntil(() => controls.droppedResponseCount >= initialCount + 3, 3000);
    controls.isDroppingResponses = false;
    return controls.droppedResponseCount > initialCount;
  },
  stopSms: buildServiceOutage('sms'),
  stopPush: buildServiceOutage('push'),
  stopMail: buildServiceOutage('mail'),
  stopStorage: buildServiceOutage('storage'),
};

export const FAULT_NAMES = Object.keys(FAULTS);

/** Injects rounds of every fault, in a seeded order. Returns the names of those that took effect. */
export async function injectFaults(cluster: Cluster, random: SeededRandom, faultCount: number) {
  const injectedNames: string[] = [];
  let remainingNames: string[] = [];

  for (let attemptCount = 0; attemptCount < 4 * faultCount; attemptCount += 1) {
    if (remainingNames.length === 0) remainingNames = FAULT_NAMES;
    const name = random.pickItem(remainingNames);
    await waitForTimeout(random.pickInteger(0, 600));
    if (!(await FAULTS[name](cluster, random))) continue;

    injectedNames.push(name);
    remainingNames = remainingNames.filter((otherName) => otherName !== name);
    if (injectedNames.length % LONG_OUTAGE_INTERVAL === 0) {
      await cutAllDatabaseConnections(cluster, CLOSING_HEARTBEAT_WINDOW_MS + 6000);
      injectedNames.push('longOutage');
    }
    if (injectedNames.length >= faultCount) break;
  }
  return injectedNames;
}
