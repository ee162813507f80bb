import type { BillingMode } from 'dev/billing/localBilling';

/** What the panel beside the phone pretends. It is kept where both pages can read it. */
interface Simulation {
  clockOffsetMs: number;
  offline: boolean;
  billingMode: BillingMode;
  /** Copies of the bank, for the benchmark. */
  bankTimes: number;
}

const KEY = 'simulation';

const NOTHING_PRETENDED: Simulation = {
  clockOffsetMs: 0,
  offline: false,
  billingMode: 'normal',
  bankTimes: 1,
};

export const readSimulation = (): Simulation => ({
  ...NOTHING_PRETENDED,
  ...(JSON.parse(localStorage.getItem(KEY) ?? '{}') as Partial<Simulation>),
});

export function simulate(change: Partial<Simulation>): void {
  localStorage.setItem(KEY, JSON.stringify({ ...readSimulation(), ...change }));
}

export const simulatedNow = (): number =>
  Date.now() + readSimulation().clockOffsetMs;
