import type { ReactElement } from 'react';

import { formatInteger } from '../../../core/format/formatCount';
import { Banner } from '../../../ui/components/Banner';
import type { StockLevel } from '../products.schema';

/** Shows the store's `level` after a save that it refused because the quantity had changed. */
export function StockConflictBanner({ level }: { level: StockLevel | null }): ReactElement | null {
  if (level === null) return null;

  return (
    <Banner
      tone="warning"
      isAnnounced
      icon="cube-outline"
      title={
        level.stockQuantity === null
          ? 'The store no longer has a quantity for this'
          : `The store now has ${formatInteger(level.stockQuantity)} in stock`
      }
      detail="Your edits are still here. Check the quantity, then save again."
    />
  );
}
