import type { Span } from './model';

/** A way from one junction to another, through states that each last at least a step. */
export interface Arc {
  from: number;
  to: number;
  states: readonly number[];
  cost: number;
}

/** Junctions lie in a row, and a path may jump between any two without taking a step. */
interface Graph<A extends Arc> {
  arcs: readonly A[];
  junctions: number;
  jumpCosts: { forward: number; back: number; perJunction: number };
}

/** Token passing: only junctions keep a history, so memory does not grow with the states. */
class Search<A extends Arc> {
  private readonly states: Int32Array;
  /** The cheapest path into each state of each arc, and the step at which it entered the arc. */
  private readonly stateCost: Float64Array;
  private readonly enteredAt: Int32Array;
  private junctionCost: Float64Array;
  /** For each step and junction, the arc that ended there and the step at which it began. */
  private readonly lastArc: Int32Array;
  private readonly lastStart: Int32Array;

  constructor(
    private readonly graph: Graph<A>,
    private readonly stepCount: number,
  ) {
    const { arcs, junctions, jumpCosts } = graph;
    this.states = Int32Array.from(arcs.flatMap(({ states }) => states));
    this.stateCost = new Float64Array(this.states.length).fill(Infinity);
    this.enteredAt = new Int32Array(this.states.length);
    this.junctionCost = Float64Array.from(
      { length: junctions },
      (_, junction) =>
        junction && jumpCosts.forward + junction * jumpCosts.perJunction,
    );
    this.lastArc = new Int32Array(stepCount * junctions);
    this.lastStart = new Int32Array(stepCount * junctions);
  }

  advance(step: number, costs: Float32Array): void {
    const { states, stateCost, enteredAt, junctionCost, graph } = this;
    const reached = new Float64Array(graph.junctions).fill(Infinity);
    let first = 0;
    let arc = 0;
    for (const { from, to, cost, states: chain } of graph.arcs) {
      let arriving = (junctionCost[from] ?? 0) + cost;
      let arrivingSince = step;
      const last = first + chain.length - 1;
      for (let slot = first; slot <= last; slot++) {
        const staying = stateCost[slot] ?? 0;
        const stayingSince = enteredAt[slot] ?? 0;
        if (arriving < staying) enteredAt[slot] = arrivingSince;
        stateCost[slot] =
          (arriving < staying ? arriving : staying) +
          (costs[states[slot] ?? 0] ?? 0);
        arriving = staying;
        arrivingSince = stayingSince;
      }
      const total = stateCost[last] ?? 0;
      if (total < (reached[to] ?? 0)) {
        reached[to] = total;
        this.lastArc[step * graph.junctions + to] = arc;
        this.lastStart[step * graph.junctions + to] = enteredAt[last] ?? 0;
      }
      first = last + 1;
      arc++;
    }
    this.junctionCost = reached;
  }

  /** One sweep finds the cheapest jump in this direction into every junction. */
  jump(step: number, direction: 'forward' | 'back'): void {
    const { junctionCost, lastArc, lastStart } = this;
    const { junctions, jumpCosts } = this.graph;
    const opening = jumpCosts[direction];
    const row = step * junctions;
    let carried = Infinity;
    let source = 0;
    for (let passed = 0; passed < junctions; passed++) {
      const junction =
        direction === 'forward' ? passed : junctions - 1 - passed;
      const own = junctionCost[junction] ?? 0;
      if (carried < own) {
        junctionCost[junction] = carried;
        lastArc[row + junction] = lastArc[row + source] ?? 0;
        lastStart[row + junction] = lastStart[row + source] ?? 0;
      } else if (own + opening < carried) {
        carried = own + opening;
        source = junction;
      }
      carried += jumpCosts.perJunction;
    }
  }

  trace(): (A & Span)[] {
    const { arcs, junctions } = this.graph;
    const path: (A & Span)[] = [];
    let junction = junctions - 1;
    for (let end = this.stepCount; end > 0;) {
      const cell = (end - 1) * junctions + junction;
      const arc = arcs[this.lastArc[cell] ?? 0] as A;
      const start = this.lastStart[cell] ?? 0;
      path.push({ ...arc, start, end });
      [junction, end] = [arc.from, start];
    }
    return path.reverse();
  }
}

/** The cheapest way from the first junction to the last, given each state's cost at each step. */
export function cheapestPath<A extends Arc>(
  graph: Graph<A>,
  steps: readonly Float32Array[],
): (A & Span)[] {
  const search = new Search(graph, steps.length);
  steps.forEach((costs, step) => {
    search.advance(step, costs);
    search.jump(step, 'forward');
    search.jump(step, 'back');
  });
  return search.trace();
}
