import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch, ClientContext } from './context';
import type { RootState } from './reducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useClientContext(): ClientContext {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_dispatch, _getState, context) => context), [dispatch]);
}
