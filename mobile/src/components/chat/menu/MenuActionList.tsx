import type { MenuAction } from '@engawa/core/chat/menuActions';
import type { MessageRow } from '@engawa/core/chat/rows';
import { getProfileName } from '@engawa/core/profiles/names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

const ACTION_ICONS: Record<MenuAction, IconName> = {
  reply: 'reply',
  edit: 'edit',
  copy: 'content-copy',
  readBy: 'done-all',
  reactions: 'mood',
  report: 'outlined-flag',
  block: 'block',
  delete: 'delete-outline',
  remove: 'person-remove',
  ban: 'gavel',
};
const DESTRUCTIVE_ACTIONS: MenuAction[] = ['delete', 'remove', 'ban'];

interface MenuActionListProps {
  row: MessageRow;
  sections: MenuAction[][];
  onSelect: (action: MenuAction) => void;
}

export function MenuActionList({ row, sections, onSelect }: MenuActionListProps) {
  const { t } = useTranslation();
  const labelValues = { name: getProfileName(t, row.sender), readCount: row.message.readCount };

  function renderAction(action: MenuAction, index: number) {
    const color = DESTRUCTIVE_ACTIONS.includes(action) ? 'errorForeground' : undefined;
    return (
      <AppPressable
        key={action}
        className={`min-h-11 flex-row items-center justify-between gap-3 border-separatorLine px-4 py-2 ${index > 0 ? 'border-t' : ''}`}
        onPress={() => onSelect(action)}
      >
        <AppText color={color} className="shrink">
          {t(`chat.menu.${action}`, labelValues)}
        </AppText>
        <Icon name={ACTION_ICONS[action]} size={22} color={color} />
      </AppPressable>
    );
  }

  return (
    <View className="min-w-[232px] max-w-full gap-1.5 overflow-hidden rounded-card bg-neutralContainer">
      {sections.map((section) => (
        <View key={section[0]} className="bg-backgroundElevated">
          {section.map(renderAction)}
        </View>
      ))}
    </View>
  );
}
