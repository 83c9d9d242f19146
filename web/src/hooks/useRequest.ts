import { toAppError, type AppError } from '@engawa/core/api/errors';
import { useEffect, useState } from 'react';

interface RequestResult<Data> {
  data?: Data;
  error?: AppError;
}

/** Loads data for a page that has no Redux store. `fetchData` must have a stable identity. */
export function useRequest<Data>(fetchData: () => Promise<Data>, initialData?: Data) {
  const [result, setResult] = useState<RequestResult<Data>>({ data: initialData });
  const [refetchCount, setRefetchCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    fetchData().then(
      (data) => isCurrent && setResult({ data }),
      (error: unknown) => isCurrent && setResult({ error: toAppError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [fetchData, refetchCount]);

  return {
    ...result,
    setData: (data: Data) => setResult({ data }),
    refetch: () => {
      setResult({});
      setRefetchCount((count) => count + 1);
    },
  };
}
