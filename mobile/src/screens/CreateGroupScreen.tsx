import { useCreateGroupMutation } from '@engawa/core/api/generated';
import { useServerForm } from '@engawa/core/forms/useServerForm';
import { useClientContext } from '@engawa/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { GroupFields, type GroupFormValues } from '@/components/groups/GroupFields';
import { SetupStep } from '@/components/groups/SetupStep';
import { FormScreen } from '@/components/layout/FormScreen';
import { AlertDialog } from '@/components/modals/AlertDialog';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useGroupRedirect } from '@/links/useGroupRedirect';
import { playHaptic } from '@/utils/haptics';

export function CreateGroupScreen() {
  const { t } = useTranslation();
  const redirectToGroup = useGroupRedirect();
  // Every attempt sends the same ID, so a retry after a lost response creates no second group.
  const [clientId] = useState(useClientContext().createUuid);
  const [createGroup] = useCreateGroupMutation();
  const submission = useServerForm<GroupFormValues>({
    defaultValues: { name: '', description: '' },
    saveValues: async (values) => {
      const group = await createGroup({ groupCreate: { ...values, clientId } }).unwrap();
      playHaptic('success');
      skipPrompt();
      redirectToGroup(group.currentProfile);
    },
    onFailure: () => playHaptic('error'),
  });
  const { dialogProps, skipPrompt } = useDiscardPrompt(submission.isDirty);

  return (
    <FormScreen
      header={
        <TopAppBar
          navigationIcon="close"
          title={t('groups.create.title')}
          actions={<SetupStep step={1} />}
        />
      }
      footer={
        <SubmitFooter
          label={t('groups.list.create')}
          failureTitle={t('groups.create.failed')}
          submission={submission}
        />
      }
    >
      <GroupFields autoFocus form={submission.form} />
      <AlertDialog {...dialogProps} />
    </FormScreen>
  );
}
