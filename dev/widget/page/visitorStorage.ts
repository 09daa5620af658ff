import type { Visitor } from '../../clients/WidgetApi';

// Session storage is per tab, which makes each tab a different customer.
const VISITOR_KEY = 'visitor';

export function readVisitor(): Visitor | null {
  return JSON.parse(sessionStorage.getItem(VISITOR_KEY) ?? 'null') as Visitor | null;
}

export function writeVisitor(visitor: Visitor): void {
  sessionStorage.setItem(VISITOR_KEY, JSON.stringify(visitor));
}

export function resetVisitor(): void {
  sessionStorage.removeItem(VISITOR_KEY);
  location.reload();
}
