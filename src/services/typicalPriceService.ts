import type { QueryParameters, Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type PriceRange = Schemas['PriceRange'];
export type ComparedSpace = QueryParameters<'getTypicalPrices'>;

export async function fetchTypicalPrices(
  params: ComparedSpace,
  signal: AbortSignal
): Promise<Schemas['TypicalPrices']> {
  return (await httpClient.get('/spaces/typical-prices', { params, signal })).data;
}
