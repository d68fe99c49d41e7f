import { useState, type ReactElement } from 'react';

import type { Period } from '../../core/api/common.schema';
import { periodOptions } from '../../core/format/periodLabels';
import { QueryScrollView } from '../../features/connection/components/QueryScrollView';
import {
  SalesReportSkeleton,
  SalesReportView,
} from '../../features/sales/components/SalesReportView';
import { useSalesReport } from '../../features/sales/useSalesReport';
import { PageTitle } from '../../ui/components/PageTitle';
import { SegmentedControl } from '../../ui/components/SegmentedControl';

export function ReportsScreen(): ReactElement {
  const [period, setPeriod] = useState<Period>('7d');
  const query = useSalesReport(period);

  return (
    <QueryScrollView
      query={query}
      header={
        <>
          <PageTitle title="Reports" />
          <SegmentedControl options={periodOptions} value={period} onChange={setPeriod} />
        </>
      }
      skeleton={<SalesReportSkeleton />}
    >
      {report => <SalesReportView report={report} isOutdated={query.isPreviousData} />}
    </QueryScrollView>
  );
}
