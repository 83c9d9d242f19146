import { useListGuestDevicesQuery, type GuestDeviceData } from '@engawa/core/api/generated';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { useServerEvent } from '@engawa/core/realtime/useServerEvent';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { ListItem } from '@/components/ui/ListItem';
import { Modal } from '@/components/ui/Modal';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useSnackbar } from '@/components/ui/Snackbar';

import { getDeviceName } from './deviceName';
import { UnlinkDialog } from './UnlinkDialog';

function BrowserRow({ device, onUnlink }: { device: GuestDeviceData; onUnlink: () => void }) {
  const { t } = useTranslation();
  const { formatDayTime } = useDateFormats();
  const name = getDeviceName(t, device);
  return (
    <ListItem
      className="py-3"
      title={<span className="font-semibold">{name}</span>}
      description={
        device.isCurrent ? (
          <span className="font-semibold text-positiveForeground">
            {t('guest.browsers.current')}
          </span>
        ) : (
          t('guest.browsers.lastUsed', { time: formatDayTime(device.lastUsedAt) })
        )
      }
      trailing={
        <Button
          isCompact
          variant="tonal"
          label={t('guest.unlink.action')}
          aria-label={t('guest.unlink.label', {
            name: device.isCurrent ? t('guest.browsers.current') : name,
          })}
          onClick={onUnlink}
        />
      }
    />
  );
}

export function LinkedBrowsersDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const { data, error, isFetching, refetch } = useListGuestDevicesQuery();
  const [selectedDevice, setSelectedDevice] = useState<GuestDeviceData>();
  const hasFailed = Boolean(error) && !isFetching;
  useServerEvent('transfer:accept', () => void refetch());

  async function reportUnlink() {
    await refetch();
    setSelectedDevice(undefined);
    showSnackbar({ message: t('guest.unlink.done') });
  }

  return (
    <Modal
      title={t('guest.browsers.title')}
      description={t('guest.browsers.description')}
      onClose={onClose}
    >
      {hasFailed && (
        <ErrorAlert
          title={t('guest.browsers.loadFailed')}
          error={error}
          className="mb-3"
          onRetry={() => void refetch()}
        />
      )}
      {data ? (
        <Card>
          {data.items.map((device) => (
            <BrowserRow
              key={device.id}
              device={device}
              onUnlink={() => setSelectedDevice(device)}
            />
          ))}
        </Card>
      ) : (
        <Skeleton isPaused={hasFailed}>
          <SkeletonBlock className="h-[66px] rounded-card" />
        </Skeleton>
      )}
      {selectedDevice && (
        <UnlinkDialog
          device={selectedDevice}
          isOnlyDevice={data?.items.length === 1}
          onUnlinked={reportUnlink}
          onClose={() => setSelectedDevice(undefined)}
        />
      )}
    </Modal>
  );
}
