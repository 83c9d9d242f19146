import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AcceptTransferScreen } from '@/screens/AcceptTransferScreen';
import { BannedMembersScreen } from '@/screens/BannedMembersScreen';
import { BlockedUsersScreen } from '@/screens/BlockedUsersScreen';
import { ChatScreen } from '@/screens/ChatScreen';
import { CreateGroupScreen } from '@/screens/CreateGroupScreen';
import { EditGroupScreen } from '@/screens/EditGroupScreen';
import { EditMeetingScreen } from '@/screens/EditMeetingScreen';
import { EditProfileScreen } from '@/screens/EditProfileScreen';
import { GroupDetailsScreen } from '@/screens/GroupDetailsScreen';
import { GroupMediaScreen } from '@/screens/GroupMediaScreen';
import { InviteScreen } from '@/screens/InviteScreen';
import { InvitePosterScreen } from '@/screens/InvitePosterScreen';
import { JoinGroupScreen } from '@/screens/JoinGroupScreen';
import { LanguageScreen } from '@/screens/LanguageScreen';
import { MediaViewerScreen } from '@/screens/MediaViewerScreen';
import { MeetingScreen } from '@/screens/MeetingScreen';
import { MembersScreen } from '@/screens/MembersScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { ProfileSetupScreen } from '@/screens/ProfileSetupScreen';
import { ScanInviteScreen } from '@/screens/ScanInviteScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { TransferCreatorScreen } from '@/screens/TransferCreatorScreen';

import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

// A native modal would cover the dialogs, snackbars and incoming calls that the root renders.
const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;
// Since iOS 26 the back gesture starts anywhere, which conflicts with a screen's own swipes.
const EDGE_GESTURE_OPTIONS = { fullScreenGestureEnabled: false };

export function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="CreateGroup" component={CreateGroupScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      <Stack.Screen name="GroupDetails" component={GroupDetailsScreen} />
      <Stack.Screen name="EditGroup" component={EditGroupScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="TransferCreator" component={TransferCreatorScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="InvitePoster" component={InvitePosterScreen} />
      <Stack.Screen name="ScanInvite" component={ScanInviteScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="JoinGroup" component={JoinGroupScreen} />
      <Stack.Screen name="AcceptTransfer" component={AcceptTransferScreen} />

      <Stack.Screen name="Chat" component={ChatScreen} options={EDGE_GESTURE_OPTIONS} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="BannedMembers" component={BannedMembersScreen} />
      <Stack.Screen name="Meeting" component={MeetingScreen} />
      <Stack.Screen name="EditMeeting" component={EditMeetingScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="GroupMedia" component={GroupMediaScreen} />
      <Stack.Screen
        name="MediaViewer"
        component={MediaViewerScreen}
        options={{ ...EDGE_GESTURE_OPTIONS, animation: 'fade' }}
      />
    </Stack.Navigator>
  );
}
