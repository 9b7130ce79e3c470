import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { AppState, Linking } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { blankRecord } from '@salon/core/treatments/record';
import { AnnotatedCopies } from '@/components/treatments/annotated-copies';
import { UserContext } from '@/context/contexts';
import { newId } from '@/lib/ids';
import { Account } from '@/offline/account';
import { unlock } from '@/offline/unlock';
import { session } from '@/services/app-session';
import { AnnotateScreen, CameraScreen, TreatmentNotesScreen } from './screens';

// The phone's screens, outbox and private files, from the shutter to the last upload. Capturing and
// flattening have tests of their own in lib/.

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({}));
      useEffect(() => onCameraReady(), []);
      return null;
    },
  };
});
jest.mock('@/lib/capture', () => ({
  capture: async () => ({ bytes: Uint8Array.of(1), width: 3000, height: 4000 }),
}));
jest.mock('@/lib/flattener', () => ({
  Flattener: ({ onDone }) =>
    require('react').useEffect(() => void onDone(Uint8Array.of(2)), []) ?? null,
}));
jest.mock('@/components/treatments/note-editor', () => () => null);

const Stack = createNativeStackNavigator();
const PATIENTLY = { timeout: 60_000 };
const employee = { id: newId(), name: 'Ana Reyes', role: 'provider' };
const profile = { employee, centers: [{ id: newId(), timezone: 'America/New_York' }] };
const guest = { id: newId(), firstName: 'Zoë', lastName: 'D’Ávila', tags: [], notes: '' };
const appointment = {
  id: newId(),
  leadId: null,
  guestId: guest.id,
  providerId: employee.id,
  serviceName: 'Haircut',
  start: '2027-03-01T15:00:00.000Z',
};

const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }, PATIENTLY));
const waitingFiles = () => new Directory(Paths.document, 'waiting').list();
let account;

/** Gives the uploads that a stand-in server has taken. */
async function openNotes() {
  const uploads = [];
  let record = blankRecord(appointment);
  const keep = (photo) => (record = { ...record, photos: [photo] }).photos[0];
  const paths = {
    originalPath: 'original.jpg',
    thumbnailPath: 'thumbnail.jpg',
    annotatedPath: null,
  };
  const answers = {
    getAppointment: () => appointment,
    getGuest: () => guest,
    getTreatmentRecord: () => record,
    listGuestTreatments: () => ({ items: [record], nextCursor: null }),
    getFile: () => ({ bytes: Uint8Array.of(1), type: 'image/jpeg' }),
    addPhoto: ({ body }) => keep({ ...body, ...paths, width: 3000, height: 4000, marks: [] }),
    annotatePhoto: ({ body, files }) =>
      keep({
        ...record.photos[0],
        marks: body.marks,
        annotatedPath: files.annotated ? 'copy.jpg' : null,
      }),
  };
  const call = async (name, input) => {
    if (input.files) uploads.push({ name, ...input });
    return answers[name](input);
  };
  await unlock(session.device);
  account = new Account(session.device, call, session.connection, profile);
  await account.open();
  await render(
    <GestureHandlerRootView>
      <UserContext value={{ account, profile }}>
        <AnnotatedCopies />
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="TreatmentNotes"
              component={TreatmentNotesScreen}
              initialParams={{ appointmentId: appointment.id }}
            />
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen name="Annotate" component={AnnotateScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </UserContext>
    </GestureHandlerRootView>,
  );
  return uploads;
}

afterEach(() => account.close());

test("a denied camera leads to the system's settings, and opens on the way back", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openNotes();
  await press('Before photo');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await act(() => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(await screen.findByRole('button', { name: 'Take photo' }, PATIENTLY)).toBeOnTheScreen();
});

test('a photo, its marks and then their copy are sent, and no file stays', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const uploads = await openNotes();
  const layOut = (element) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { width: 300, height: 400 } } });
  await press('Before photo');
  await layOut(await screen.findByTestId('viewfinder', {}, PATIENTLY));
  await press('Take photo');
  await press('Annotate');
  await layOut(await screen.findByLabelText('Photo. No marks', {}, PATIENTLY));
  const { onTouchesDown, onTouchesUp } = getByGestureTestId('sketch').handlers;
  await act(() => onTouchesDown({ changedTouches: [{ id: 0, x: 30, y: 40 }] }));
  await act(() => onTouchesUp({ changedTouches: [{ id: 0, x: 150, y: 200 }] }));
  await press('Save');

  await screen.findByRole('button', { name: 'Before, annotated' }, PATIENTLY);
  await waitFor(() => expect([uploads.length, waitingFiles()]).toEqual([3, []]), PATIENTLY);
  const marks = [{ kind: 'arrow', from: { x: 300, y: 400 }, to: { x: 1500, y: 2000 } }];
  expect(uploads).toMatchObject([
    { name: 'addPhoto', files: { original: { bytes: Uint8Array.of(1) } } },
    { name: 'annotatePhoto', body: { marks, base: { marks: [] } } },
    { name: 'annotatePhoto', body: { marks }, files: { annotated: { bytes: Uint8Array.of(2) } } },
  ]);
});
