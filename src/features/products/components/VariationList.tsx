import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatInteger } from '../../../core/format/formatCount';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { Section } from '../../../ui/components/Section';
import { SkeletonRows } from '../../../ui/components/Skeleton';
import { ErrorBanner } from '../../connection/components/ErrorBanner';
import type { Product } from '../products.schema';
import { useVariationList } from '../useVariationList';
import { VariationRow, type VariationActions } from './VariationRow';

export function VariationList({
  product,
  ...actions
}: VariationActions & { product: Product }): ReactElement {
  const query = useVariationList(product.id);
  const variations = query.data;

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
      {variations === undefined && query.error === null && <SkeletonRows rowCount={3} />}
      {variations === undefined && <ErrorBanner error={query.error} onRetry={query.retry} />}
      {variations?.length === 0 && (
        <AppText color="textSecondary">None yet. Add them in WordPress.</AppText>
      )}
      <View>
        {variations?.map(variation => (
          <VariationRow key={variation.id} variation={variation} {...actions} />
        ))}
      </View>
      <ErrorBanner error={query.nextPageError} />
      {query.hasNextPage && (
        <Button
          label="Show more variations"
          variant="secondary"
          isSmall
          isLoading={query.isLoadingNextPage}
          onPress={query.loadNextPage}
        />
      )}
    </Section>
  );
}
