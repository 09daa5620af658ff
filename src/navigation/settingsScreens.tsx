import { AlertTimerScreen } from '../screens/AlertTimerScreen';
import { AutoRepliesScreen } from '../screens/AutoRepliesScreen';
import { AutoReplyEditorScreen } from '../screens/AutoReplyEditorScreen';
import { InviteScreen } from '../screens/InviteScreen';
import { KeywordsScreen } from '../screens/KeywordsScreen';
import { NotificationSettingsScreen } from '../screens/NotificationSettingsScreen';
import { TeamScreen } from '../screens/TeamScreen';
import { Stack } from './Stack';

export const settingsScreens = (
  <>
    <Stack.Screen component={AlertTimerScreen} name="AlertTimer" />
    <Stack.Screen component={AutoRepliesScreen} name="AutoReplies" />
    <Stack.Screen component={AutoReplyEditorScreen} name="AutoReplyEditor" />
    <Stack.Screen component={InviteScreen} name="Invite" />
    <Stack.Screen component={KeywordsScreen} name="Keywords" />
    <Stack.Screen component={NotificationSettingsScreen} name="NotificationSettings" />
    <Stack.Screen component={TeamScreen} name="Team" />
  </>
);
