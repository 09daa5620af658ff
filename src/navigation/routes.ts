import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MediaRoutes } from '../media/mediaRoutes';
import type { SettingsRoutes } from '../settings/settingsRoutes';

// React Navigation requires type aliases: an interface has no implicit index signature.
export type TabRoutes = {
  Inbox: undefined;
  Notifications: undefined;
  QuickReplies: undefined;
  Settings: undefined;
};

export type StackRoutes = MediaRoutes &
  SettingsRoutes & {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    /** With `sequence`, opens at that message instead of at the end. */
    Conversation: { conversationId: string; sequence?: number };
    QuickReplyEditor: { quickReplyId?: string; initialBody?: string } | undefined;
    Search: undefined;
    StorePicker: undefined;
  };

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It merges declarations.
    interface RootParamList extends StackRoutes {}
  }
}
