import type { OwnProfileData } from '@engawa/core/api/generated';
import { getProfileName } from '@engawa/core/profiles/names';
import { useTranslation } from 'react-i18next';
import {
  MdBlock,
  MdChevronRight,
  MdDeleteOutline,
  MdDevices,
  MdForum,
  MdLanguage,
  MdLogout,
  MdQrCode2,
  MdShield,
} from 'react-icons/md';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { LanguageSwitcher } from '@/components/layout/LanguageSwitcher';
import { LegalLinks } from '@/components/layout/LegalLinks';
import { NotificationsRow } from '@/components/notifications/NotificationsRow';
import { Card, CardSection } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { UserText } from '@/components/ui/UserText';

export type SettingsView =
  'menu' | 'profile' | 'transfer' | 'browsers' | 'blocked' | 'privacy' | 'leave' | 'deletion';

interface SettingsMenuProps {
  profile: OwnProfileData;
  onSelect: (view: SettingsView) => void;
}

export function SettingsMenu({ profile, onSelect }: SettingsMenuProps) {
  const { t } = useTranslation();
  const name = getProfileName(t, profile);
  const getRowProps = (view: SettingsView) => ({
    trailingIcon: MdChevronRight,
    onClick: () => onSelect(view),
  });

  return (
    <div className="flex flex-col gap-4">
      <Card>
        <ListItem
          leading={
            <ProfileAvatar
              profileId={profile.id}
              name={name}
              avatarUrl={profile.avatarUrl}
              size={40}
            />
          }
          title={<UserText>{name}</UserText>}
          description={t('groups.profile.edit')}
          className="py-3"
          {...getRowProps('profile')}
        />
        <ListItem
          to="/"
          icon={MdForum}
          title={t('join.home.title')}
          trailingIcon={MdChevronRight}
        />
      </Card>
      <CardSection title={t('guest.sections.devices')}>
        <ListItem
          icon={MdQrCode2}
          title={t('transfers.title')}
          description={t('transfers.summary')}
          {...getRowProps('transfer')}
        />
        <ListItem icon={MdDevices} title={t('guest.browsers.title')} {...getRowProps('browsers')} />
      </CardSection>
      <CardSection title={t('settings.sections.general')}>
        <ListItem
          icon={MdLanguage}
          title={t('common.language')}
          trailing={
            <div className="-my-1 shrink-0">
              <LanguageSwitcher hasIcon={false} />
            </div>
          }
        />
        <NotificationsRow groupId={profile.groupId} />
        <ListItem
          icon={MdBlock}
          title={t('moderation.blocked.memberTitle')}
          {...getRowProps('blocked')}
        />
        <ListItem icon={MdShield} title={t('settings.privacy.title')} {...getRowProps('privacy')} />
      </CardSection>
      <Card>
        <ListItem
          isDestructive
          icon={MdLogout}
          title={t('groups.leave.action')}
          onClick={() => onSelect('leave')}
        />
        <ListItem
          isDestructive
          icon={MdDeleteOutline}
          title={t('guest.deletion.action')}
          onClick={() => onSelect('deletion')}
        />
      </Card>
      <div className="text-center text-bodySmall text-textMuted">
        <LegalLinks />
      </div>
    </div>
  );
}
