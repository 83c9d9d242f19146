import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { GroupIcon } from '@/components/avatars/GroupIcon';
import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';

import { renderWithProviders } from '../support/render';

test('GroupIcon shows the whole first grapheme of the name', async () => {
  await renderWithProviders(<GroupIcon name=" 👩‍🔬 Lab" size={52} />);

  expect(screen.getByText('👩‍🔬', { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  ['/media/avatar.jpg', 'https://engawa.invalid/media/avatar.jpg'],
  ['file:///picked.jpg', 'file:///picked.jpg'],
])('ProfileAvatar loads the avatarUrl %s from %s', async (avatarUrl, expectedUri) => {
  await renderWithProviders(
    <ProfileAvatar profile={{ id: '1', displayName: 'Ken', avatarUrl }} size={40} />,
  );

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(expectedUri);
});
