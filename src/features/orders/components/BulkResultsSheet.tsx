import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatCount } from '../../../core/format/formatCount';
import { useIsOffline } from '../../../core/session/storeSession.context';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { Divider } from '../../../ui/components/Divider';
import { Icon } from '../../../ui/components/Icon';
import { ProgressBar } from '../../../ui/components/ProgressBar';
import { spacing } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { EditSheet } from '../../connection/components/EditSheet';
import {
  describeChangedCount,
  describeRemainingCounts,
  outcomeDescriptions,
  sortByUrgency,
} from '../bulkResults.labels';
import { countOutcome, isRetryable, type BulkResult } from '../bulkStatusChange';
import { getCustomerDisplayName } from '../orders.rules';
import type { BulkRun, BulkStatusChange } from '../useBulkStatusChange';
import { BulkOutcomeText } from './BulkOutcomeText';

interface BulkResultsSheetProps {
  bulkChange: BulkStatusChange;
  run: BulkRun;
}

export function BulkResultsSheet({ bulkChange, run }: BulkResultsSheetProps): ReactElement {
  const { results, status, isRunning } = run;
  const title = describeChangedCount(results, status);
  useAnnouncement(isRunning ? null : title);

  return (
    <EditSheet
      isVisible={bulkChange.isSheetVisible}
      title={title}
      error={bulkChange.storeError}
      isScrollable={false}
      onRequestClose={isRunning ? bulkChange.stop : bulkChange.closeSheet}
      footer={<RunActions bulkChange={bulkChange} run={run} />}
    >
      <FlatList
        data={isRunning ? results : sortByUrgency(results)}
        keyExtractor={result => String(result.order.id)}
        renderItem={({ item }) => <ResultRow result={item} />}
        ListHeaderComponent={
          isRunning ? <RunProgress results={results} /> : <RunSummary results={results} />
        }
        ItemSeparatorComponent={Divider}
      />
    </EditSheet>
  );
}

function RunProgress({ results }: Pick<BulkRun, 'results'>): ReactElement {
  const remainingCount = countOutcome(results, 'waiting') + countOutcome(results, 'sending');

  return (
    <View style={styles.header}>
      <ProgressBar
        accessibilityLabel="Changing orders"
        value={results.length - remainingCount}
        maxValue={results.length}
      />
      <AppText variant="secondary" color="textSecondary">
        Keep Tillside open until this finishes.
      </AppText>
    </View>
  );
}

function RunSummary({ results }: Pick<BulkRun, 'results'>): ReactElement | null {
  const remainingCounts = describeRemainingCounts(results);
  if (remainingCounts === '') return null;

  return (
    <View accessible role="alert" style={styles.header}>
      <AppText variant="bodyMedium">{remainingCounts}</AppText>
      {countOutcome(results, 'unconfirmed') > 0 && (
        <AppText variant="secondary" color="textSecondary">
          An order that is not confirmed may have changed. Retry is safe: no email goes out twice.
        </AppText>
      )}
    </View>
  );
}

function RunActions({ bulkChange, run }: BulkResultsSheetProps): ReactElement {
  const isOffline = useIsOffline();
  const retryableCount = run.results.filter(isRetryable).length;

  if (run.isRunning) {
    return (
      <Button
        label={bulkChange.isStopping ? 'Stopping after this order…' : 'Stop'}
        variant="secondary"
        isLoading={bulkChange.isStopping}
        onPress={bulkChange.stop}
      />
    );
  }
  if (retryableCount === 0) return <Button label="Done" onPress={bulkChange.closeSheet} />;
  return (
    <Button
      label={`Retry ${formatCount(retryableCount, 'order')}`}
      isDisabled={isOffline}
      onPress={bulkChange.retry}
    />
  );
}

const ResultRow = memo(function ResultRow({ result }: { result: BulkResult }): ReactElement {
  const { icon, color } = outcomeDescriptions[result.outcome];

  return (
    <View accessible role="listitem" style={styles.row}>
      <Icon name={icon} size="lg" color={color} />
      <View style={styles.rowText}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {`#${result.order.number} · ${getCustomerDisplayName(result.order.customerName)}`}
        </AppText>
        <BulkOutcomeText result={result} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  rowText: { flex: 1, gap: spacing.xxs },
});
