import { useCallback, useState, type ReactElement } from 'react';

import type { Product, Variation } from '../products.schema';
import { AdjustStockSheet } from './AdjustStockSheet';
import { VariationSheet } from './VariationSheet';

/** Holds copies of its records, because the cached ones can change or expire under an open form. */
interface OpenedSheet {
  kind: 'stock' | 'variation';
  product: Product;
  variation?: Variation;
  isVisible: boolean;
  /** Gives each opening a new form. */
  key: number;
}

interface ProductSheets {
  adjustStock: (variation?: Variation) => void;
  editVariation: (variation: Variation) => void;
  sheet: ReactElement | null;
}

/** The sheets of Product Detail. The callbacks are stable, so that variation rows stay memoized. */
export function useProductSheets(product: Product | undefined): ProductSheets {
  const [openedSheet, setOpenedSheet] = useState<OpenedSheet | null>(null);

  const openSheet = useCallback(
    (kind: OpenedSheet['kind'], variation?: Variation) =>
      setOpenedSheet(previous =>
        product
          ? { kind, product, variation, isVisible: true, key: (previous?.key ?? 0) + 1 }
          : null,
      ),
    [product],
  );
  const adjustStock = useCallback(
    (variation?: Variation) => openSheet('stock', variation),
    [openSheet],
  );
  const editVariation = useCallback(
    (variation: Variation) => openSheet('variation', variation),
    [openSheet],
  );

  function renderSheet({ kind, key, variation, ...sheetProps }: OpenedSheet): ReactElement {
    const onClose = (): void => setOpenedSheet(sheet => sheet && { ...sheet, isVisible: false });
    return kind === 'variation' && variation ? (
      <VariationSheet key={key} {...sheetProps} variation={variation} onClose={onClose} />
    ) : (
      <AdjustStockSheet key={key} {...sheetProps} variation={variation} onClose={onClose} />
    );
  }

  return { adjustStock, editVariation, sheet: openedSheet && renderSheet(openedSheet) };
}
