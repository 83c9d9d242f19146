import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { PermissionSheet } from '@/components/modals/PermissionSheet';
import { PasteLinkSheet } from '@/components/scanner/PasteLinkSheet';
import { Viewfinder } from '@/components/scanner/Viewfinder';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { usePermission } from '@/hooks/usePermission';
import { useLinkScanner } from '@/links/useLinkScanner';
import type { StackScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';

export function ScanInviteScreen({ navigation }: StackScreenProps<'ScanInvite'>) {
  const { t } = useTranslation();
  const { QrCamera } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { status, requestPermission, sheetProps } = usePermission('camera');
  const { isCodeUnrecognized, handleScan, openLink } = useLinkScanner();
  const [isPasting, setIsPasting] = useState(false);
  const isDenied = status === 'denied';

  useEffect(() => {
    void requestPermission();
  }, [requestPermission]);

  return (
    <View className="flex-1 bg-mediaBackground">
      {isFocused && <StatusBar style="light" />}
      {isFocused && !isPasting && status === 'granted' && <QrCamera onScan={handleScan} />}
      <View className="flex-[4] bg-mediaOverlay">
        <View
          className="min-h-14 flex-row items-center gap-1 px-1"
          style={{ marginTop: insets.top }}
        >
          <IconButton
            icon="close"
            label={t('common.close')}
            color="textOnFill"
            onPress={() => navigation.goBack()}
          />
          <AppText role="heading" variant="titleLarge" color="textOnFill" className="flex-1">
            {t('join.scanner.title')}
          </AppText>
        </View>
      </View>
      <Viewfinder>
        {isDenied && (
          <>
            <Icon name="no-photography" size={40} color="textOnFill" />
            <AppButton
              isCompact
              label={t('join.scanner.allowCamera')}
              onPress={requestPermission}
            />
          </>
        )}
      </Viewfinder>
      <View className="flex-[6] bg-mediaOverlay">
        <ScrollView
          style={{ marginBottom: insets.bottom }}
          contentContainerClassName="grow justify-between gap-3 px-5 py-6"
        >
          {isCodeUnrecognized ? (
            <InlineAlert
              title={t('join.scanner.notInvite.title')}
              message={t('join.scanner.notInvite.message')}
            />
          ) : (
            <AppText color="textOnFill" className="text-center">
              {isDenied ? t('join.scanner.cameraDenied') : t('join.scanner.hint')}
            </AppText>
          )}
          <AppButton
            variant="translucent"
            icon="content-paste"
            label={t('join.paste.open')}
            className="max-w-full self-center"
            onPress={() => setIsPasting(true)}
          />
        </ScrollView>
      </View>
      <PermissionSheet {...sheetProps} />
      <PasteLinkSheet isOpen={isPasting} onSubmit={openLink} onClose={() => setIsPasting(false)} />
    </View>
  );
}
