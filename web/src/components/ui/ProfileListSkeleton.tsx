import { Skeleton, SkeletonBlock } from './Skeleton';

const LINE_WIDTH_CLASSES = ['w-3/5', 'w-2/5', 'w-1/2'];

export function ProfileListSkeleton({ isPaused }: { isPaused?: boolean }) {
  return (
    <Skeleton isPaused={isPaused}>
      {LINE_WIDTH_CLASSES.map((widthClass) => (
        <div key={widthClass} className="flex h-14 items-center gap-3">
          <SkeletonBlock className="size-10 rounded-full" />
          <SkeletonBlock className={`h-3.5 rounded-full ${widthClass}`} />
        </div>
      ))}
    </Skeleton>
  );
}
