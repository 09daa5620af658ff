import { convertToApiError } from '../api/ApiError';
import { deleteCustomer } from '../api/customerApi';
import { resourceApi } from '../state/resourceApi';
import { conversationsErased } from '../state/sharedActions';
import type { AppThunk } from '../state/store';

/** Also succeeds if the customer's data is already erased. */
export function eraseCustomer(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    try {
      await deleteCustomer(api, conversationId);
    } catch (error) {
      if (convertToApiError(error).code !== 'conversation_not_found') {
        throw error;
      }
    }
    dispatch(conversationsErased([conversationId]));
    dispatch(resourceApi.util.invalidateTags(['alerts']));
  };
}
