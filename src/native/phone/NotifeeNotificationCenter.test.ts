import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { advanceTime } from '../../../test/advanceTime';
import { NotifeeNotificationCenter } from './NotifeeNotificationCenter';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const TARGET = {
  pushId: 'push-1',
  storeId: 'store-1',
  conversationId: 'conversation-1',
  clearingReadCount: null,
};

afterEach(() => jest.restoreAllMocks());

function createCenter(platform, version = 34) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return new NotifeeNotificationCenter();
}

/** Returns what notifee received, which is also what it later hands back. */
async function displayNotification(center, text = 'Hello') {
  await center.displayNotification({ title: text, body: text, storeName: text, target: TARGET });
  return notifee.displayNotification.mock.calls[0][0];
}

describe('display', () => {
  it('uses the conversation id, so that a later notification replaces the earlier', async () => {
    expect((await displayNotification(createCenter('android'))).id).toBe('conversation-1');
  });

  it('posts a pressable notification to the channel that it creates', async () => {
    const { android } = await displayNotification(createCenter('android'));

    expect(android).toMatchObject({
      channelId: notifee.createChannel.mock.calls[0][0].id,
      pressAction: { id: 'default' },
      smallIcon: 'ic_notification',
    });
  });

  it.each([
    ['android', '&lt;b&gt;Tom &amp;amp; Jo&lt;/b&gt;'],
    ['ios', '<b>Tom &amp; Jo</b>'],
  ])('keeps markup as text on %s', async (platform, text) => {
    const notification = await displayNotification(createCenter(platform), '<b>Tom &amp; Jo</b>');

    expect(notification).toMatchObject({ title: text, body: text, subtitle: text });
  });

  it('lists the targets of its own notifications only', async () => {
    const center = createCenter('android');
    const notification = await displayNotification(center);
    notifee.getDisplayedNotifications.mockResolvedValueOnce([
      { notification },
      { notification: { title: 'Group summary' } },
    ]);

    expect(await center.listDisplayedTargets()).toEqual([TARGET]);
  });
});

describe('presses', () => {
  const listener = jest.fn();

  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press that %s received before the app subscribed',
    async method => {
      const center = createCenter('ios');
      const detail = { notification: await displayNotification(center) };
      await notifee[method].mock.calls[0][0]({ type: EventType.PRESS, detail });

      center.subscribeToPresses(listener);

      expect(listener.mock.calls).toEqual([[TARGET]]);
    }
  );

  it('ignores a dismissal', async () => {
    const center = createCenter('ios');
    const detail = { notification: await displayNotification(center) };
    center.subscribeToPresses(listener);

    notifee.onForegroundEvent.mock.calls[0][0]({ type: EventType.DISMISSED, detail });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the notification that launched the Android app once', async () => {
    const center = createCenter('android');
    const notification = await displayNotification(center);
    notifee.getInitialNotification.mockResolvedValue({ notification });

    const unsubscribe = center.subscribeToPresses(listener);
    await advanceTime();
    unsubscribe();
    center.subscribeToPresses(listener);
    await advanceTime();

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });
});

describe('permission', () => {
  it.each([
    ['ios', 18, 'NOT_DETERMINED', 'undetermined'],
    ['ios', 18, 'PROVISIONAL', 'granted'],
    ['ios', 18, 'DENIED', 'denied'],
    ['android', 34, 'AUTHORIZED', 'granted'],
    ['android', 34, 'DENIED', 'undetermined'],
    ['android', 32, 'DENIED', 'denied'],
  ])('on %s %d reads %s as %s', async (platform, version, status, expectedPermission) => {
    const authorizationStatus = AuthorizationStatus[status];
    notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });

    expect(await createCenter(platform, version).getPermission()).toBe(expectedPermission);
  });

  it('is denied on Android once the dialog has been declined', async () => {
    const authorizationStatus = AuthorizationStatus.DENIED;
    notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus });

    expect(await createCenter('android').requestPermission()).toBe('denied');
  });
});
