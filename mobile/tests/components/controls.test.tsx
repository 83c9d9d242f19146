import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { CheckboxRow } from '@/components/lists/CheckboxRow';
import { RadioRow } from '@/components/lists/RadioRow';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { AppButton } from '@/components/ui/AppButton';

import { renderWithProviders } from '../support/render';
import { pressButton } from '../support/userActions';

describe('AppButton', () => {
  test.each([
    [{}, 1],
    [{ isPending: true }, 0],
    [{ disabled: true }, 0],
  ])('with %j, a press calls onPress %i times', async (props, expectedCount) => {
    const onPress = jest.fn();
    await renderWithProviders(<AppButton label="Save" onPress={onPress} {...props} />);

    await pressButton('Save');

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });

  test('is busy for screen readers while pending', async () => {
    await renderWithProviders(<AppButton label="Save" isPending />);

    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });
});

describe('rows', () => {
  test.each([
    ['switch', SwitchRow],
    ['checkbox', CheckboxRow],
  ])('a press on a %s row reports the opposite state', async (role, Row) => {
    const onChange = jest.fn();
    await renderWithProviders(<Row title="Mute" isChecked onChange={onChange} />);

    await userEvent.press(screen.getByRole(role, { name: 'Mute', checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
  });

  test('a press on a radio row selects it', async () => {
    const onSelect = jest.fn();
    await renderWithProviders(<RadioRow title="Spam" isSelected={false} onSelect={onSelect} />);

    await userEvent.press(screen.getByRole('radio', { name: 'Spam', checked: false }));

    expect(onSelect).toHaveBeenCalledTimes(1);
  });
});

describe('FormTextField', () => {
  function NameForm({ onSubmit }) {
    const { control, handleSubmit } = useForm({ defaultValues: { name: '' } });
    return (
      <FormScreen
        footer={<AppButton label="Save" onPress={handleSubmit((values) => onSubmit(values))} />}
      >
        <FormTextField control={control} name="name" kind="displayName" label="Name" />
      </FormScreen>
    );
  }

  async function submitName(name: string) {
    const onSubmit = jest.fn();
    await renderWithProviders(<NameForm onSubmit={onSubmit} />);
    await userEvent.paste(screen.getByLabelText('Name'), name);
    await pressButton('Save');
    return onSubmit;
  }

  test('submits a valid value', async () => {
    expect(await submitName('Ken')).toHaveBeenCalledWith({ name: 'Ken' });
  });

  test('counts the code points of the trimmed value', async () => {
    await submitName(' 𠮷田🎉\u3000');

    expect(screen.getByLabelText('3 of 30 characters')).toHaveTextContent('3/30');
  });

  test('keeps a value that is too long and shows an error', async () => {
    await submitName('a'.repeat(31));

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(31));
  });

  test('announces its error to screen readers', async () => {
    await submitName(' ');

    const alert = await screen.findByRole('alert');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      alert.props.children,
    );
  });
});
