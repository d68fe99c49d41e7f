import type { ReactElement } from 'react';

import { formatInteger } from '../../../core/format/formatCount';
import { AppText } from '../../../ui/components/AppText';
import { Section } from '../../../ui/components/Section';
import { QueryRows } from '../../connection/components/QueryRows';
import type { Product } from '../products.schema';
import { useVariationList } from '../useVariationList';
import { VariationRow, type VariationActions } from './VariationRow';

export function VariationList({
  product,
  ...actions
}: VariationActions & { product: Product }): ReactElement {
  const query = useVariationList(product.id);

  return (
    <Section
      title="Variations"
      action={
        product.variationCount > 0 && (
          <AppText variant="secondary" color="textSecondary">
            {`${formatInteger(product.variationCount)} in all`}
          </AppText>
        )
      }
    >
      <QueryRows
        query={query}
        renderRow={variation => <VariationRow variation={variation} {...actions} />}
        emptyText="None yet. Add them in WordPress."
        nextPageLabel="Show more variations"
      />
    </Section>
  );
}
