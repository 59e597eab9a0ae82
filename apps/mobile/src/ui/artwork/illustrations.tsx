import { Image } from 'expo-image';
import emptyShelf from '../../../assets/empty-shelf.svg';
import storefront from '../../../assets/storefront.svg';

export function EmptyShelfIllustration() {
  return <Image source={emptyShelf} accessible={false} style={{ width: 264, height: 124 }} />;
}

/** Fills its parent and stands on its bottom edge. */
export function StorefrontIllustration() {
  return (
    <Image source={storefront} accessible={false} contentFit="contain" contentPosition="bottom" style={{ flex: 1 }} />
  );
}
