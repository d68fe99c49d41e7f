import type { ReactElement } from 'react';

import { AppText } from '../../../ui/components/AppText';
import type { LineItem } from '../orders.schema';

interface ProductOptionsProps {
  product: Pick<LineItem, 'attributes' | 'sku'>;
}

/** "Size: M · Colour: Navy · LS-NVY-M". Never truncated: an option can be text to engrave. */
export function ProductOptions({ product }: ProductOptionsProps): ReactElement | null {
  const options = product.attributes.map(({ label, value }) => `${label}: ${value}`);
  const text = [...options, product.sku].filter(Boolean).join(' · ');
  if (text === '') return null;

  return (
    <AppText variant="secondary" color="textSecondary">
      {text}
    </AppText>
  );
}
