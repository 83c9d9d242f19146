import type { MediaItemData } from '@engawa/core/api/generated';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

type GroupParams = { groupId: string };

export type TabParamList = {
  Groups: undefined;
  Meetings: undefined;
  Settings: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Language: undefined;
  Privacy: undefined;
  BlockedUsers: undefined;

  CreateGroup: undefined;
  ProfileSetup: GroupParams;
  GroupDetails: GroupParams;
  EditGroup: GroupParams;
  EditProfile: GroupParams;
  TransferCreator: GroupParams;

  Invite: GroupParams;
  InvitePoster: GroupParams;
  ScanInvite: undefined;
  JoinGroup: { token: string };
  AcceptTransfer: { token: string };

  /** `focusSequence` is the message to scroll to and highlight. */
  Chat: GroupParams & { focusSequence?: number };
  Search: GroupParams;
  Members: GroupParams;
  BannedMembers: GroupParams;
  Meeting: GroupParams;
  EditMeeting: GroupParams;
  GroupMedia: GroupParams;
  MediaViewer: GroupParams & { items: MediaItemData[]; initialIndex: number };
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const useAppNavigation = useNavigation<NativeStackNavigationProp<StackParamList>>;
