export function NotificationController() {
  return null;
}
