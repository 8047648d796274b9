import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ProductScreen } from '@/components/products/ProductScreen';
import { useRouteRecord } from '@/hooks/useRouteRecord';

export default function ProductRoute() {
  const product = useRouteRecord('products');
  return product ? (
    <ProductScreen key={product.id} template={product} />
  ) : (
    <NotFoundScreen tab="products" />
  );
}
