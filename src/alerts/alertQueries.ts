export function useAlertsSubscription(_storeId: string): void {}

export function useUnreadAlertCount(): number {
  return 0;
}
