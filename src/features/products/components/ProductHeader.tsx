import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Badge } from '../../../ui/components/Badge';
import { Icon } from '../../../ui/components/Icon';
import { radius, spacing } from '../../../ui/tokens';
import { createThemedStyles } from '../../../ui/useTheme';
import { getProductStatusLabel, getProductTitle } from '../products.labels';
import type { Product, ProductSummary } from '../products.schema';
import { ProductCarousel, type CarouselPhoto } from './ProductCarousel';
import { ProductPrice } from './ProductPrice';

const LONG_TITLE_LENGTH = 60;

function getCarouselPhotos(product: Product | ProductSummary): CarouselPhoto[] {
  if ('images' in product) return product.images;
  return product.thumbnailUrl === null ? [] : [{ thumbnailUrl: product.thumbnailUrl }];
}

/** The part of Product Detail that a list row is enough to draw. */
export function ProductHeader({ product }: { product: Product | ProductSummary }): ReactElement {
  const styles = useStyles();
  const photos = getCarouselPhotos(product);
  const title = getProductTitle(product);

  return (
    <>
      {photos.length > 0 ? (
        <ProductCarousel photos={photos} />
      ) : (
        <View style={styles.placeholder}>
          <Icon name="image-outline" size="xl" color="inputBorder" />
          <AppText variant="secondary" color="textSecondary">
            No photos yet
          </AppText>
        </View>
      )}
      <View style={styles.text}>
        <AppText variant={title.length > LONG_TITLE_LENGTH ? 'section' : 'title'} role="heading">
          {title}
        </AppText>
        <View style={styles.priceRow}>
          <ProductPrice {...product} variant="large" />
          <Badge
            label={getProductStatusLabel(product.status)}
            tone={product.status === 'publish' ? 'success' : 'neutral'}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  placeholder: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 48,
    borderRadius: radius.image,
    backgroundColor: colors.surface,
  },
  text: { gap: spacing.xs },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
