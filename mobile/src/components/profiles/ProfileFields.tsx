import type { GroupData } from '@engawa/core/api/generated';
import type { useProfileForm } from '@engawa/core/profiles/useProfileForm';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { AvatarPicker } from '@/components/media/AvatarPicker';
import { AppText } from '@/components/ui/AppText';

interface ProfileFieldsProps {
  group: GroupData;
  profileForm: ReturnType<typeof useProfileForm>;
  autoFocus?: boolean;
}

export function ProfileFields({ group, profileForm, autoFocus }: ProfileFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <View className="items-center pt-1">
        <AvatarPicker groupId={group.id} displayName={profileForm.displayName} />
      </View>
      <View className="gap-1 pb-2">
        <AppText role="heading" variant="titleLarge" className="text-center">
          {t('groups.profile.heading', { groupName: group.name })}
        </AppText>
        <AppText variant="bodyMedium" color="textMuted" className="text-center">
          {t('groups.profile.note')}
        </AppText>
      </View>
      <FormTextField
        control={profileForm.form.control}
        name="displayName"
        kind="displayName"
        label={t('groups.profile.name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="nickname"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => void profileForm.submitForm()}
      />
    </>
  );
}
