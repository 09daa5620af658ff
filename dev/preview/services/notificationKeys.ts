/** The session storage keys and the URL parameter through which tests control notifications. */

/** Holds a `NotificationPermission`. Without it, the permission is granted. */
export const PERMISSION_KEY = 'notificationPermission';
/** Under browser automation, banners are drawn only if this key is set: they cover the header. */
export const SHOW_BANNERS_KEY = 'showNotificationBanners';
/** Holds a conversation id. The app starts as if that chat's notification had launched it. */
export const LAUNCH_PARAMETER = 'notification';
