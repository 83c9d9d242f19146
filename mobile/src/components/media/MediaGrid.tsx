import { getGridLayout, type GridTile } from '@engawa/core/media/gridLayout';
import type { Size } from '@engawa/core/media/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

interface MediaGridProps<Item> {
  items: Item[];
  width: number;
  renderTile: (tile: GridTile<Item>) => ReactNode;
  /** Centred above the tiles. */
  children?: ReactNode;
}

export function MediaGrid<Item extends Size>({
  items,
  width,
  renderTile,
  children,
}: MediaGridProps<Item>) {
  const { height, tiles } = getGridLayout(items, width);

  return (
    <View
      className="items-center justify-center overflow-hidden rounded-card"
      style={{ width, height }}
    >
      {tiles.map((tile) => (
        <View key={tile.index} className="absolute" style={tile.frame}>
          {renderTile(tile)}
          {tile.hiddenCount > 0 && (
            <View
              pointerEvents="none"
              className="absolute inset-0 items-center justify-center bg-mediaOverlay"
            >
              <AppText variant="headlineSmall" color="textOnFill">
                {`+${tile.hiddenCount}`}
              </AppText>
            </View>
          )}
        </View>
      ))}
      {children}
    </View>
  );
}
