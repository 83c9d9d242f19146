import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface SkeletonProps {
  /** Stops the animation, after loading has failed. */
  isPaused?: boolean;
  className?: string;
  children: ReactNode;
}

/** Contains `SkeletonBlock`s. It appears after 200 ms, so a fast response causes no flicker. */
export function Skeleton({ isPaused = false, className, children }: SkeletonProps) {
  const { t } = useTranslation();
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      aria-hidden={isPaused}
      className="animate-delayed-fade"
    >
      <div className={clsx(!isPaused && 'motion-safe:animate-pulse', className)}>{children}</div>
    </div>
  );
}

/** `className` sets the size and radius. */
export function SkeletonBlock({ className }: { className: string }) {
  return <div className={clsx('shrink-0 bg-separatorLine', className)} />;
}
