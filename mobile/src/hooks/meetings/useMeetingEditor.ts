import {
  type GroupData,
  useClearMeetingMutation,
  useSaveMeetingMutation,
} from '@engawa/core/api/generated';
import { buildFormValues, buildMeetingUpdate } from '@engawa/core/meetings/meetingForm';
import { hasMeetingStarted } from '@engawa/core/meetings/schedule';
import { useServerTime } from '@engawa/core/meetings/useServerTime';
import { useClientContext } from '@engawa/core/store/hooks';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useAppNavigation } from '@/navigation/types';
import { playHaptic } from '@/utils/haptics';

export function useMeetingEditor({ id: groupId, meeting }: GroupData) {
  const navigation = useAppNavigation();
  const { synchronizer } = useClientContext();
  const now = useServerTime();
  // Fixed at mount, so that a save does not change the screen while it closes.
  const [{ defaultValues, isEditing, canClear }] = useState(() => ({
    defaultValues: buildFormValues(meeting, now),
    isEditing: meeting !== null && !hasMeetingStarted(meeting, now),
    canClear: meeting !== null,
  }));
  const { control, handleSubmit, formState } = useForm({ defaultValues });
  const { dialogProps, skipPrompt } = useDiscardPrompt(formState.isDirty);
  const [requestSave, saveRequest] = useSaveMeetingMutation();
  const [requestClear, clearRequest] = useClearMeetingMutation();

  function handleResponse({ error }: { error?: unknown }) {
    playHaptic(error ? 'error' : 'success');
    if (!error && navigation.isFocused()) {
      // The change does not arrive as an event while the socket reconnects.
      void synchronizer.getGroup(groupId).synchronizeGroup();
      skipPrompt();
      navigation.goBack();
    }
  }

  const saveMeeting = handleSubmit(
    (values) =>
      requestSave({ groupId, meetingUpdate: buildMeetingUpdate(values) }).then(handleResponse),
    (errors) => {
      playHaptic('error');
      // The schedule takes no focus, so its error could otherwise be scrolled out of view.
      if (errors.schedule && !errors.title) {
        Keyboard.dismiss();
      }
    },
  );

  return {
    control,
    isEditing,
    canClear,
    discardDialogProps: dialogProps,
    saveRequest,
    clearRequest,
    saveMeeting,
    clearMeeting: () => requestClear({ groupId }).then(handleResponse),
  };
}
