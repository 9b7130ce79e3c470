import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from '@/components/ui/date-field';
import { Select } from '@/components/ui/select';
import { App } from './app';

test('a phone starts on Sign-in, which asks for the server and checks its address', async () => {
  await render(<App />);
  await fireEvent.changeText(await screen.findByLabelText('Username'), 'mara');
  await fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText(/Enter the server address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

test('the system date picker gives the date shown, late in the day too', async () => {
  const onChange = jest.fn();
  const lateEvening = new Date(1984, 2, 3, 23, 30);
  await render(<DateField label="Date of birth" value="1984-03-02" onChange={onChange} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Date of birth' }));

  if (Platform.OS === 'android') {
    const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    expect(value.getDate()).toBe(2);
    onValueChange({}, lateEvening);
  } else {
    const picker = screen.getByTestId('system-picker');
    expect(picker.props.value.getDate()).toBe(2);
    await fireEvent(picker, 'valueChange', {}, lateEvening);
    expect(onChange).not.toHaveBeenCalled();
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
  expect(onChange).toHaveBeenCalledWith('1984-03-03');
});

test('a select opens a sheet and closes it on a choice', async () => {
  const onChange = jest.fn();
  const options = ['Ana', 'Ben'].map((name) => ({ value: name, label: name }));
  await render(<Select label="Provider" value="Ana" options={options} onChange={onChange} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Provider: Ana' }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Ben' }));
  expect(onChange).toHaveBeenCalledWith('Ben');
  expect(screen.queryByRole('radio')).toBeNull();
});
