import type { Route } from '@playwright/test';

import { ONLINE_RECORDS } from './onlineRecords';

/** Answers an intercepted Open Food Facts request from the fixed records. */
export function fulfillFromRecords(route: Route) {
  const { pathname, searchParams } = new URL(route.request().url());
  if (pathname === '/cgi/search.pl') {
    const term = searchParams.get('search_terms') ?? '';
    const products = ONLINE_RECORDS.filter((record) =>
      record.product_name.toLowerCase().includes(term),
    );
    return route.fulfill({ json: { count: products.length, products } });
  }
  const product = ONLINE_RECORDS.find(({ code }) => pathname.endsWith(`/${code}.json`));
  return route.fulfill(
    product ? { json: { status: 1, product } } : { status: 404, json: { status: 0 } },
  );
}
