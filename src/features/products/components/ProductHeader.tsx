import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Badge } from '../../../ui/components/Badge';
import { spacing } from '../../../ui/tokens';
import { getProductStatusLabel, getProductTitle } from '../products.labels';
import type { Product, ProductSummary } from '../products.schema';
import type { CarouselPhoto } from './CarouselSlide';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { ProductCarousel } from './ProductCarousel';
import { ProductPrice } from './ProductPrice';

const LONG_TITLE_LENGTH = 60;
const PLACEHOLDER_HEIGHT = 160;

interface ProductHeaderProps {
  product: Product | ProductSummary;
  isPhotoHidden: boolean;
}

function getCarouselPhotos(product: Product | ProductSummary): CarouselPhoto[] {
  if ('images' in product) return product.images;
  return product.thumbnailUrl === null ? [] : [{ thumbnailUrl: product.thumbnailUrl }];
}

/** The part of Product Detail that a list row is enough to draw. */
export function ProductHeader({ product, isPhotoHidden }: ProductHeaderProps): ReactElement {
  const photos = getCarouselPhotos(product);
  const title = getProductTitle(product);

  return (
    <>
      {!isPhotoHidden && photos.length > 0 && <ProductCarousel photos={photos} />}
      {!isPhotoHidden && photos.length === 0 && (
        <PhotoPlaceholder label="No photos yet" height={PLACEHOLDER_HEIGHT} />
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

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
