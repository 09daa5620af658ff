import type { components } from '../../src/api/schema';

export type Schemas = components['schemas'];
