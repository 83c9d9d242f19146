import { NATIVE_LANGUAGE_NAMES, type LegalLanguage } from '@engawa/core/i18n/languages';
import { useTranslation } from 'react-i18next';
import { MdBadge, MdDescription, MdLock, MdLockOpen, MdOpenInNew } from 'react-icons/md';

import { Card, CardSection } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { Modal } from '@/components/ui/Modal';

const TOPICS = [
  { name: 'storage', Icon: MdLockOpen },
  { name: 'transport', Icon: MdLock },
  { name: 'profiles', Icon: MdBadge },
] as const;

const POLICY_LANGUAGES: LegalLanguage[] = ['en', 'ja'];

export function PrivacyDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Modal title={t('settings.privacy.heading')} onClose={onClose}>
      <Card className="mb-5 mt-2">
        {TOPICS.map(({ name, Icon }) => (
          <div key={name} className="flex gap-3 p-4">
            <Icon aria-hidden size={22} className="text-primaryForeground" />
            <div className="min-w-0">
              <h3 className="text-titleMedium">{t(`settings.privacy.${name}.title`)}</h3>
              <p className="mt-0.5 text-bodyMedium text-textMuted">
                {t(`settings.privacy.${name}.message`)}
              </p>
            </div>
          </div>
        ))}
      </Card>
      <CardSection title={t('settings.privacy.policy')}>
        {POLICY_LANGUAGES.map((language) => (
          <ListItem
            key={language}
            href={`/legal/privacy/${language}`}
            target="_blank"
            icon={MdDescription}
            title={<span lang={language}>{NATIVE_LANGUAGE_NAMES[language]}</span>}
            trailingIcon={MdOpenInNew}
          />
        ))}
      </CardSection>
    </Modal>
  );
}
