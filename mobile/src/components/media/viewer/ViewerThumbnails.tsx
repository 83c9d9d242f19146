import type { MediaItemData } from '@engawa/core/api/generated';
import { getAttachmentLabel } from '@engawa/core/media/mediaText';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppPressable } from '@/components/ui/AppPressable';
import { Icon } from '@/components/ui/Icon';

import { RemoteImage } from '../RemoteImage';

const CELL_WIDTH = 56;

interface ViewerThumbnailsProps {
  items: MediaItemData[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function ViewerThumbnails({ items, selectedIndex, onSelect }: ViewerThumbnailsProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<MediaItemData>>(null);
  const isMotionReduced = useReducedMotion();

  const centerSelection = useCallback(() => {
    listRef.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.5,
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, selectedIndex]);
  useEffect(centerSelection, [centerSelection]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={items}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
      getItemLayout={(_, index) => ({ index, length: CELL_WIDTH, offset: index * CELL_WIDTH })}
      onLayout={centerSelection}
      renderItem={({ item, index }) => (
        <AppPressable
          aria-label={getAttachmentLabel(t, item, index, items.length)}
          aria-selected={index === selectedIndex}
          className="items-center py-2"
          style={{ width: CELL_WIDTH }}
          onPress={() => onSelect(index)}
        >
          <View
            className="h-12 w-12 items-center justify-center overflow-hidden rounded-quote bg-translucentControl"
            style={{ opacity: index === selectedIndex ? 1 : 0.6 }}
          >
            {item.status === 'unavailable' ? (
              <Icon name="hide-image" size={20} color="textOnFill" />
            ) : (
              <RemoteImage url={item.thumbnailUrl} />
            )}
            {index === selectedIndex && (
              <View className="absolute inset-0 rounded-quote border-2 border-textOnFill" />
            )}
          </View>
        </AppPressable>
      )}
    />
  );
}
