import { formatCount, formatInteger } from '../../core/format/formatCount';
import type { IconName } from '../../ui/components/Icon';
import type { ColorName } from '../../ui/tokens';
import { countOutcome, type BulkOutcome, type BulkResult } from './bulkStatusChange';
import { describeStatusChange } from './orders.labels';
import type { SelectableOrderStatus } from './orders.schema';

export const outcomeDescriptions: Record<
  BulkOutcome,
  { label: string; icon: IconName; color: ColorName }
> = {
  waiting: { label: 'Waiting', icon: 'ellipse-outline', color: 'textSecondary' },
  sending: { label: 'Sending…', icon: 'arrow-up-circle', color: 'text' },
  changed: { label: 'Changed', icon: 'checkmark-circle', color: 'success' },
  failed: { label: 'Not changed', icon: 'close-circle', color: 'danger' },
  unconfirmed: { label: 'Not confirmed', icon: 'help-circle', color: 'warning' },
  notSent: { label: 'Not sent', icon: 'remove-circle-outline', color: 'textSecondary' },
};

const OUTCOMES_BY_URGENCY: readonly BulkOutcome[] = ['unconfirmed', 'failed', 'notSent', 'changed'];

export function sortByUrgency(results: readonly BulkResult[]): BulkResult[] {
  return OUTCOMES_BY_URGENCY.flatMap(outcome =>
    results.filter(result => result.outcome === outcome),
  );
}

/** "20 orders completed" or "12 of 20 orders completed" */
export function describeChangedCount(
  results: readonly BulkResult[],
  status: SelectableOrderStatus,
): string {
  const changedCount = countOutcome(results, 'changed');
  const prefix = changedCount === results.length ? '' : `${formatInteger(changedCount)} of `;
  return `${prefix}${formatCount(results.length, 'order')} ${describeStatusChange(status)}`;
}

/** "1 not confirmed · 7 not sent", or an empty string when every order changed. */
export function describeRemainingCounts(results: readonly BulkResult[]): string {
  return OUTCOMES_BY_URGENCY.filter(outcome => outcome !== 'changed')
    .map(outcome => ({ outcome, count: countOutcome(results, outcome) }))
    .filter(({ count }) => count > 0)
    .map(
      ({ outcome, count }) =>
        `${formatInteger(count)} ${outcomeDescriptions[outcome].label.toLowerCase()}`,
    )
    .join(' · ');
}
