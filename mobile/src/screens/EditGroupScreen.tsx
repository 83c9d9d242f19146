import { type GroupData, useUpdateGroupMutation } from '@engawa/core/api/generated';
import { useServerForm } from '@engawa/core/forms/useServerForm';
import { useTranslation } from 'react-i18next';

import { GroupFields, type GroupFormValues } from '@/components/groups/GroupFields';
import { GroupLoader } from '@/components/groups/GroupLoader';
import { EditFormScreen } from '@/components/layout/EditFormScreen';
import type { StackScreenProps } from '@/navigation/types';
import { playHaptic } from '@/utils/haptics';

function EditGroupForm({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const [updateGroup] = useUpdateGroupMutation();
  const submission = useServerForm<GroupFormValues>({
    defaultValues: { name: group.name, description: group.description ?? '' },
    saveValues: (groupUpdate) => updateGroup({ groupId: group.id, groupUpdate }).unwrap(),
    onFailure: () => playHaptic('error'),
  });

  return (
    <EditFormScreen
      title={t('groups.edit.title')}
      failureTitle={t('groups.edit.failed')}
      savedMessage={t('groups.edit.saved')}
      submission={submission}
    >
      <GroupFields form={submission.form} />
    </EditFormScreen>
  );
}

export function EditGroupScreen({ route }: StackScreenProps<'EditGroup'>) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group) => <EditGroupForm group={group} />}
    </GroupLoader>
  );
}
