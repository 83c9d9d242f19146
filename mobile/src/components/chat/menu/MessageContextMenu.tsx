import type { GroupData } from '@engawa/core/api/generated';
import { buildMessageMenu } from '@engawa/core/chat/menuActions';
import type { MessageRow } from '@engawa/core/chat/rows';
import { selectClockOffset } from '@engawa/core/groups/groupsSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MessageActions } from '@/hooks/chat/useMessageActions';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { MessageContent } from '../message/MessageContent';
import { MenuActionList } from './MenuActionList';
import { QuickReactionBar } from './QuickReactionBar';

const START_SCALE = 0.95;
const SCREEN_MARGIN = 12;
/** These two heights include the gaps. */
const REACTION_BAR_HEIGHT = 64;
const ACTION_HEIGHT = 47;
const MIN_PREVIEW_HEIGHT = 88;

interface MessageContextMenuProps {
  group: GroupData;
  row: MessageRow;
  /** The message in the list. Its copy covers it, unless the menu has to move up to fit. */
  anchor: View | null;
  actions: MessageActions;
}

export function MessageContextMenu({ group, row, anchor, actions }: MessageContextMenuProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const clockOffsetMs = useAppSelector(selectClockOffset);
  const [openTime] = useState(Date.now);
  const [anchorTop, setAnchorTop] = useState(0);
  const scale = useSharedValue(START_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(t('chat.message.actions'));

  useLayoutEffect(() => {
    anchor?.measureInWindow((_left, top) => setAnchorTop(top));
    scale.set(withSpring(1));
  }, [anchor, scale]);

  const { canReact, sections } = buildMessageMenu(row, group, openTime + clockOffsetMs);
  const top = insets.top + SCREEN_MARGIN;
  const bottom = insets.bottom + SCREEN_MARGIN;
  const barHeight = canReact ? REACTION_BAR_HEIGHT : 0;
  const freeHeight =
    windowHeight - top - bottom - barHeight - sections.flat().length * ACTION_HEIGHT;
  const closeMenu = () => actions.setModal(null);

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0" style={{ top, bottom }}>
      <View
        pointerEvents="none"
        className="shrink"
        style={{ height: Math.max(0, anchorTop - top - barHeight) }}
      />
      <ScrollView alwaysBounceVertical={false} className="max-h-full shrink-0 grow-0">
        <Animated.View style={scaleStyle}>
          <Pressable accessible={false} className="gap-2 px-3" onPress={closeMenu}>
            {canReact && (
              <View className={`flex-row justify-end ${row.isOwn ? '' : 'max-w-[360px]'}`}>
                <QuickReactionBar
                  message={row.message}
                  ownProfileId={group.currentProfile.id}
                  onSelect={(emoji) => {
                    closeMenu();
                    actions.toggleReaction(row.message, emoji);
                  }}
                  onShowMore={() => actions.setModal({ type: 'emoji', rowKey: row.key })}
                />
              </View>
            )}
            <View
              aria-hidden
              pointerEvents="none"
              className="overflow-hidden pl-10"
              style={{ maxHeight: Math.max(freeHeight, MIN_PREVIEW_HEIGHT) }}
            >
              <MessageContent row={row} actions={actions} />
            </View>
            <View className={`pl-10 ${row.isOwn ? 'items-end' : 'items-start'}`}>
              <MenuActionList
                row={row}
                sections={sections}
                onSelect={(action) => actions.runMenuAction(action, row)}
              />
            </View>
          </Pressable>
        </Animated.View>
      </ScrollView>
    </View>
  );
}
