import { EventEmitter, once } from 'node:events';

import type { Fault } from './fault.schema';

/** The routes of the fault kinds that do not apply to every request. */
const ROUTES_BY_KIND: Partial<Record<Fault['kind'], string[]>> = {
  duplicateSku: ['POST /products', 'POST /products/:id', 'POST /products/:id/variations/:id'],
  apiVersion: ['/status', '/dashboard'],
};

function matchesRoute(route: string, method: string, path: string): boolean {
  const pattern = new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`);
  return pattern.test(path) || pattern.test(`${method} ${path}`);
}

export class ActiveFault {
  private readonly events = new EventEmitter();
  private isRemoved = false;
  private matchCount = 0;

  /** Resolves when the fault first affects a request. */
  readonly triggered = once(this.events, 'trigger');
  /** Resolves when the fault is removed. */
  readonly removed = once(this.events, 'remove');

  constructor(readonly fault: Fault) {}

  /** Ends the fault and releases the requests that it holds or delays. */
  remove(): void {
    this.isRemoved = true;
    this.events.emit('remove');
  }

  markTriggered(): void {
    this.events.emit('trigger');
  }

  /** Counts a matching request, and returns whether the fault applies to it. */
  claimRequest(method: string, path: string): boolean {
    const { kind, route, skipCount = 0, requestCount = Infinity } = this.fault;
    const routes = route ? [route] : ROUTES_BY_KIND[kind];
    const isMatch = routes?.some(candidate => matchesRoute(candidate, method, path)) ?? true;
    if (!isMatch || this.isRemoved) return false;

    this.matchCount += 1;
    return this.matchCount > skipCount && this.matchCount <= skipCount + requestCount;
  }
}

export class FaultRegistry {
  private activeFaults: ActiveFault[] = [];

  add(fault: Fault): ActiveFault {
    const activeFault = new ActiveFault(fault);
    this.activeFaults.push(activeFault);
    return activeFault;
  }

  clear(): void {
    this.activeFaults.forEach(activeFault => activeFault.remove());
    this.activeFaults = [];
  }

  claimRequest(method: string, path: string): ActiveFault[] {
    return this.activeFaults.filter(activeFault => activeFault.claimRequest(method, path));
  }
}
