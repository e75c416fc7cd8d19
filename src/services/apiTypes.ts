import type { components, operations } from './generated/schema';

export type Schemas = components['schemas'];

export type QueryParameters<OperationId extends keyof operations> = NonNullable<
  operations[OperationId]['parameters']['query']
>;

export type Page<Item> = { results: Item[]; nextCursor: string | null };
