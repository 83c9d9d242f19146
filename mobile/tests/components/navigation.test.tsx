import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, userEvent } from '@testing-library/react-native';

import { AlertDialog } from '@/components/modals/AlertDialog';
import { BottomTabBar } from '@/components/navigation/BottomTabBar';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';

import { renderWithProviders } from '../support/render';
import { pressButton } from '../support/userActions';

test('BottomTabBar opens and selects the pressed tab', async () => {
  const Tab = createBottomTabNavigator();
  const TabScreen = ({ route }) => <AppText>{route.name} content</AppText>;
  await renderWithProviders(
    <Tab.Navigator
      screenOptions={({ route }) => ({ headerShown: false, title: route.name })}
      tabBar={(props) => <BottomTabBar {...props} icons={{ Groups: 'forum', Meetings: 'event' }} />}
    >
      <Tab.Screen name="Groups" component={TabScreen} />
      <Tab.Screen name="Meetings" component={TabScreen} />
    </Tab.Navigator>,
  );

  await userEvent.press(screen.getByRole('tab', { name: 'Meetings' }));

  expect(screen.getByRole('tab', { name: 'Meetings' })).toBeSelected();
  expect(screen.getByText('Meetings content')).toBeOnTheScreen();
});

test('a dialog closes when another screen opens above its own', async () => {
  const Stack = createNativeStackNavigator();
  const onClose = jest.fn();
  const renderHome = jest.fn((_props) => (
    <AlertDialog
      isOpen
      title="Leave?"
      message=""
      confirmLabel="Leave"
      onConfirm={jest.fn()}
      onClose={onClose}
    />
  ));
  await renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home">{renderHome}</Stack.Screen>
      <Stack.Screen name="Chat">{() => null}</Stack.Screen>
    </Stack.Navigator>,
  );
  const [{ navigation }] = renderHome.mock.lastCall;

  await act(async () => navigation.push('Chat'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('useDiscardPrompt', () => {
  const Stack = createNativeStackNavigator();

  function HomeScreen({ navigation }) {
    return <AppButton label="Edit" onPress={() => navigation.navigate('Editor')} />;
  }

  function EditorScreen({ navigation, route }) {
    const { dialogProps, skipPrompt } = useDiscardPrompt(route.params.hasChanges);

    function saveChanges() {
      skipPrompt();
      navigation.goBack();
    }

    return (
      <>
        <TopAppBar title="Editor" />
        <AppButton label="Save" onPress={saveChanges} />
        <AlertDialog {...dialogProps} />
      </>
    );
  }

  async function openEditor(params) {
    await renderWithProviders(
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} initialParams={params} />
      </Stack.Navigator>,
    );
    await pressButton('Edit');
  }

  test('leaves an unchanged form without a prompt', async () => {
    await openEditor({ hasChanges: false });

    await pressButton('Back');

    expect(screen.getByText('Edit')).toBeOnTheScreen();
  });

  test('stays on a changed form after "Keep editing"', async () => {
    await openEditor({ hasChanges: true });

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByText('Editor')).toBeOnTheScreen();
  });

  test('leaves a changed form after "Discard"', async () => {
    await openEditor({ hasChanges: true });

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('Edit')).toBeOnTheScreen();
  });

  test('leaves a saved form without a prompt', async () => {
    await openEditor({ hasChanges: true });

    await pressButton('Save');

    expect(screen.getByText('Edit')).toBeOnTheScreen();
  });
});
