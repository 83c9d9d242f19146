import type { GroupData } from '@engawa/core/api/generated';
import { selectGroup, selectMembershipEndReason } from '@engawa/core/groups/groupsSlice';
import { useProfileForm } from '@engawa/core/profiles/useProfileForm';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { ExitGroupDialog } from '@/components/groups/ExitGroupDialog';
import { MembershipEndedView } from '@/components/groups/MembershipEndedView';
import { SetupStep } from '@/components/groups/SetupStep';
import { FormScreen } from '@/components/layout/FormScreen';
import { AlertDialog } from '@/components/modals/AlertDialog';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { NameSuggestions } from '@/components/profiles/NameSuggestions';
import { ProfileFields } from '@/components/profiles/ProfileFields';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { type StackScreenProps, useAppNavigation } from '@/navigation/types';
import { playHaptic } from '@/utils/haptics';

/** Opens the chat above the group list once this or another device has completed the profile. */
function useChatRedirect({ id: groupId, currentProfile: { isMember } }: GroupData): void {
  const navigation = useAppNavigation();

  useFocusEffect(
    useCallback(() => {
      if (isMember) {
        navigation.popTo('Tabs', { screen: 'Groups' });
        navigation.navigate('Chat', { groupId });
      }
    }, [groupId, isMember, navigation]),
  );
}

function ProfileSetupForm({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const [isExitOpen, setIsExitOpen] = useState(false);
  const { currentProfile } = group;
  const isCreator = currentProfile.role === 'creator';
  const profileForm = useProfileForm(currentProfile, { onFailure: () => playHaptic('error') });
  // The prompt would block the navigation that follows leaving the group.
  const needsPrompt = profileForm.isDirty && !currentProfile.isMember && !isExitOpen;
  const { dialogProps } = useDiscardPrompt(needsPrompt);
  useChatRedirect(group);

  function fillName(displayName: string) {
    profileForm.form.setValue('displayName', displayName, { shouldValidate: true });
  }

  return (
    <FormScreen
      header={
        <TopAppBar
          title={t('groups.profile.title')}
          actions={isCreator && <SetupStep step={2} />}
        />
      }
      footer={
        <SubmitFooter
          label={t('groups.profile.submit')}
          failureTitle={t('groups.profile.failed')}
          submission={profileForm}
        />
      }
    >
      <ProfileFields autoFocus group={group} profileForm={profileForm} />
      <NameSuggestions onSelect={fillName} />
      <AppPressable
        className="min-h-11 justify-center self-center px-4"
        onPress={() => setIsExitOpen(true)}
      >
        <AppText variant="bodyMedium" color="textMuted" className="text-center underline">
          {isCreator ? t('groups.delete.action') : t('groups.leave.action')}
        </AppText>
      </AppPressable>
      <ExitGroupDialog
        group={group}
        action={isCreator ? 'delete' : 'leave'}
        isOpen={isExitOpen}
        onClose={() => setIsExitOpen(false)}
      />
      <AlertDialog {...dialogProps} />
    </FormScreen>
  );
}

/** `GroupLoader` does not apply here: an incomplete profile cannot load the group's content. */
export function ProfileSetupScreen({ route }: StackScreenProps<'ProfileSetup'>) {
  const { groupId } = route.params;
  const group = useAppSelector((state) => selectGroup(state, groupId));
  const endReason = useAppSelector((state) => selectMembershipEndReason(state, groupId));

  return group ? (
    <ProfileSetupForm key={groupId} group={group} />
  ) : (
    <MembershipEndedView reason={endReason ?? 'unknown'} />
  );
}
