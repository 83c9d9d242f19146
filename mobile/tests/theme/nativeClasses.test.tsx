import { THEME_COLORS } from '@engawa/core/theme/colors';
import { tailwindPreset } from '@engawa/core/theme/tailwindPreset';
import { TYPE_SCALE } from '@engawa/core/theme/typography';
import { act, colorScheme, render, screen } from 'nativewind/test';
import { Text } from 'react-native';

async function renderText(className: string) {
  await render(<Text className={className}>Sample</Text>, { config: tailwindPreset });
}

test.each(['light', 'dark'] as const)('a colour class resolves to its %s token', async (scheme) => {
  await renderText('bg-backgroundBase text-textMuted');

  act(() => colorScheme.set(scheme));

  expect(screen.getByText('Sample')).toHaveStyle({
    backgroundColor: THEME_COLORS[scheme].backgroundBase.toLowerCase(),
    color: THEME_COLORS[scheme].textMuted.toLowerCase(),
  });
});

test('a text class resolves to its size, line height and weight', async () => {
  await renderText('text-titleLarge');

  expect(screen.getByText('Sample')).toHaveStyle(TYPE_SCALE.titleLarge);
});
