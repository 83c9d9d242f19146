import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupIcon } from '@/components/avatars/GroupIcon';
import { FormTextField } from '@/components/forms/FormTextField';

export interface GroupFormValues {
  name: string;
  description: string;
}

interface GroupFieldsProps {
  form: UseFormReturn<GroupFormValues>;
  autoFocus?: boolean;
}

export function GroupFields({ form, autoFocus }: GroupFieldsProps) {
  const { t } = useTranslation();
  const name = useWatch({ control: form.control, name: 'name' });

  return (
    <>
      <View className="items-center pt-1">
        <GroupIcon name={name} size={88} />
      </View>
      <FormTextField
        control={form.control}
        name="name"
        kind="groupName"
        label={t('groups.form.name')}
        placeholder={t('groups.form.namePlaceholder')}
        autoFocus={autoFocus}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        isOptional
        control={form.control}
        name="description"
        kind="groupDescription"
        label={t('groups.form.description')}
        hint={t('groups.form.descriptionHint')}
      />
    </>
  );
}
