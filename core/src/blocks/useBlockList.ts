import { useListBlocksQuery } from '../api/generated';
import { useAppSelector } from '../store/hooks';
import { selectBlocks } from './blocksSlice';

/** Returns the stored blocks of all groups, and fetches them again. */
export function useBlockList() {
  const blocks = useAppSelector(selectBlocks);
  const { data, error, isFetching, refetch } = useListBlocksQuery();

  return {
    blocks,
    /** False while an empty `blocks` is not yet confirmed by the server. */
    isLoaded: blocks.length > 0 || data !== undefined,
    error: isFetching ? undefined : error,
    refetchBlocks: () => void refetch(),
  };
}
