import { screen, userEvent } from '@testing-library/react-native';

/** Opens a group from the Groups tab, once its row is listed. */
export async function openChat(groupName = 'Go Club') {
  await userEvent.press(await screen.findByText(groupName));
}
