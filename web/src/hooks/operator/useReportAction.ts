import {
  api,
  type ReportActionKind,
  useCreateReportActionMutation,
} from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useSnackbar } from '@/components/ui/Snackbar';

export function useReportAction(reportId: string, onApplied: () => void) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();
  const [createAction, { error, isLoading, originalArgs }] = useCreateReportActionMutation();

  async function applyAction(kind: ReportActionKind) {
    const { data: report } = await createAction({ reportId, reportActionCreate: { kind } });
    if (!report) return;
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: 'getReport', arg: { reportId }, value: report },
      ]),
    );
    showSnackbar({ message: t(`operator.actions.${kind}.done`) });
    onApplied();
  }

  return {
    applyAction,
    error,
    pendingKind: isLoading ? originalArgs?.reportActionCreate.kind : undefined,
  };
}
