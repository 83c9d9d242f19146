import type { FormSubmission } from '@engawa/core/forms/useServerForm';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { AlertDialog } from '@/components/modals/AlertDialog';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppNavigation } from '@/navigation/types';

import { FormScreen } from './FormScreen';

interface EditFormScreenProps {
  title: string;
  failureTitle: string;
  savedMessage: string;
  submission: FormSubmission;
  children: ReactNode;
}

/** A form that closes once it is saved, and asks before it discards changes. */
export function EditFormScreen({
  title,
  failureTitle,
  savedMessage,
  submission,
  children,
}: EditFormScreenProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const { isDirty, isSaved } = submission;
  const { dialogProps } = useDiscardPrompt(isDirty);

  useFocusEffect(
    useCallback(() => {
      if (isSaved) {
        navigation.goBack();
        showSnackbar({ message: savedMessage });
      }
    }, [isSaved, navigation, savedMessage, showSnackbar]),
  );

  return (
    <FormScreen
      header={<TopAppBar navigationIcon="close" title={title} />}
      footer={
        <SubmitFooter
          label={t('common.save')}
          failureTitle={failureTitle}
          submission={submission}
        />
      }
    >
      {children}
      <AlertDialog {...dialogProps} />
    </FormScreen>
  );
}
