import { QRCodeSVG } from 'qrcode.react';
import { MdSchedule } from 'react-icons/md';

import logoUrl from '@/assets/logo.svg';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { TextContent } from '@/components/ui/textContent';

const QR_CODE_SIZE = 231;

interface QrCodePanelProps {
  url: string;
  /** The accessible name of the code. */
  label: string;
  expiry: TextContent;
}

/** Dark on white in both themes, because some scanners cannot read an inverted code. */
export function QrCodePanel({ url, label, expiry }: QrCodePanelProps) {
  return (
    <div className="flex animate-fade flex-col items-center bg-qrBackground pb-4 text-qrForeground forced-color-adjust-none">
      <div className="relative flex items-center justify-center p-7 pb-6">
        <QRCodeSVG
          role="img"
          aria-label={label}
          value={url}
          size={QR_CODE_SIZE}
          level="Q"
          fgColor="currentColor"
          className="h-auto max-w-full"
        />
        <img
          src={logoUrl}
          alt=""
          className="absolute size-14 rounded-field bg-qrBackground p-1.5"
        />
      </div>
      <p className="flex items-center gap-1.5 px-4 text-bodyMedium opacity-70">
        <MdSchedule aria-hidden size={16} />
        <span>{expiry}</span>
      </p>
    </div>
  );
}

export function QrCodeSkeleton({ isPaused }: { isPaused: boolean }) {
  return (
    <Skeleton isPaused={isPaused} className="flex flex-col items-center gap-7 pb-5 pt-7">
      <SkeletonBlock className="size-[231px] rounded-card" />
      <SkeletonBlock className="h-3 w-48 rounded-full" />
    </Skeleton>
  );
}
