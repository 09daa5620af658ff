import { getStoreSettings, type StoreSettings } from '../api/settingsApi';
import { resourceApi } from '../state/resourceApi';

export const settingsQueries = resourceApi.injectEndpoints({
  endpoints: build => ({
    getStoreSettings: build.query<StoreSettings, string>({
      query: storeId => api => getStoreSettings(api, storeId),
      providesTags: ['settings'],
    }),
  }),
});
