export function useQuickRepliesSubscription(_storeId: string): void {}
