import type { GroupData } from '@engawa/core/api/generated';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { AlertDialog } from '@/components/modals/AlertDialog';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { AppButton } from '@/components/ui/AppButton';
import { useMeetingEditor } from '@/hooks/meetings/useMeetingEditor';

import { ScheduleFields } from './ScheduleFields';

export function MeetingEditor({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const editor = useMeetingEditor(group);
  const { control, saveRequest, clearRequest } = editor;
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);

  function closeClearDialog() {
    setIsClearDialogOpen(false);
    clearRequest.reset();
  }

  const title = editor.isEditing ? t('meetings.edit') : t('meetings.plan');
  const clearLabel = t(editor.isEditing ? 'meetings.clear.action' : 'meetings.clear.lastAction');
  const footer = (
    <>
      {saveRequest.error && (
        <InlineAlert
          title={t('meetings.form.saveFailed')}
          message={getErrorText(saveRequest.error)}
        />
      )}
      <AppButton
        label={t('meetings.form.save')}
        isPending={saveRequest.isLoading}
        onPress={editor.saveMeeting}
      />
    </>
  );

  return (
    <FormScreen header={<TopAppBar title={title} navigationIcon="close" />} footer={footer}>
      <FormTextField
        control={control}
        name="title"
        kind="meetingTitle"
        label={t('meetings.form.title')}
        placeholder={t('meetings.form.titlePlaceholder')}
        returnKeyType="done"
      />
      <ScheduleFields control={control} />
      <FormTextField
        isOptional
        control={control}
        name="place"
        kind="meetingPlace"
        icon="place"
        label={t('meetings.form.place')}
        returnKeyType="done"
      />
      <FormTextField
        isOptional
        control={control}
        name="note"
        kind="meetingNote"
        label={t('meetings.form.note')}
      />
      {editor.canClear && (
        <AppButton
          variant="destructiveText"
          icon="event-busy"
          label={clearLabel}
          disabled={saveRequest.isLoading}
          onPress={() => setIsClearDialogOpen(true)}
        />
      )}
      <AlertDialog
        isDestructive
        isOpen={isClearDialogOpen && !clearRequest.isSuccess}
        title={t(editor.isEditing ? 'meetings.clear.title' : 'meetings.clear.lastTitle')}
        message={t('meetings.clear.message')}
        confirmLabel={clearLabel}
        cancelLabel={t('meetings.clear.cancel')}
        isPending={clearRequest.isLoading}
        error={clearRequest.error && getErrorText(clearRequest.error)}
        onConfirm={editor.clearMeeting}
        onClose={closeClearDialog}
      />
      <AlertDialog {...editor.discardDialogProps} />
    </FormScreen>
  );
}
