import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { z } from 'zod';
import { conflict } from '@salon/core/refusal';
import { useForm } from '@/hooks/use-form';
import { Button } from './button';
import { Screen } from './screen';
import { showFailure } from './toast';

jest.mock('./toast', () => ({ showFailure: jest.fn() }));
jest.mock('@/components/offline/offline-banner', () => ({ OfflineBanner: () => null }));

test('Back waits while a form is saving, and the form can still leave by itself', async () => {
  const Stack = createNativeStackNavigator();
  const root = createNavigationContainerRef();
  const Home = () => <View />;
  const Booking = ({ navigation }) => (
    <Screen title="Booking" unsaved="saving">
      <Button label="Saved" onPress={navigation.goBack} />
    </Screen>
  );
  await render(
    <NavigationContainer ref={root} initialState={{ routes: [{ name: 'Home' }, { name: 'Book' }] }}>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Book" component={Booking} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  // What Android's Back does.
  await act(() => root.goBack());
  expect(root.getCurrentRoute().name).toBe('Book');
  await fireEvent.press(screen.getByRole('button', { name: 'Saved' }));
  expect(root.getCurrentRoute().name).toBe('Home');
});

test('a refusal that comes after its form has closed is still shown', async () => {
  const refusal = conflict('provider_busy', 'That time is taken', { field: 'start' });
  let refuse;
  const verdict = new Promise((_, reject) => (refuse = reject));
  const { result, unmount } = await renderHook(() =>
    useForm({
      schema: z.object({ start: z.string() }),
      initial: { start: '10:00' },
      onSubmit: () => verdict,
    }),
  );
  await act(() => result.current.submit());
  await unmount();
  await act(() => refuse(refusal));
  expect(showFailure).toHaveBeenCalledWith(refusal);
});
