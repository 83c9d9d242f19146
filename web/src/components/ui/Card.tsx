import clsx from 'clsx';
import type { ComponentProps, ReactNode } from 'react';

/** A bordered surface that draws a divider between its direct children. */
export function Card({ className, ...divProps }: ComponentProps<'div'>) {
  return (
    <div
      className={clsx(
        'divide-y overflow-hidden rounded-card border bg-backgroundElevated',
        className,
      )}
      {...divProps}
    />
  );
}

interface CardSectionProps {
  title: string;
  children: ReactNode;
}

export function CardSection({ title, children }: CardSectionProps) {
  return (
    <section className="flex flex-col gap-2">
      <h2 className="text-labelMedium text-textMuted">{title}</h2>
      <Card>{children}</Card>
    </section>
  );
}
