import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Linking, PixelRatio, Platform } from 'react-native';
import Svg from 'react-native-svg';
import { PrivateImage } from '@/components/treatments/private-image';
import { openCameraSettings } from './camera-settings';
import { capture } from './capture';
import { Flattener } from './flattener';
import { newId } from './ids';
import { discardLeftovers } from './temporary-files';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff);
const folder = new Directory(Paths.cache, 'ImageManipulator');
const leftovers = () => (folder.exists ? folder.list() : []);
const hostOf = (type) => screen.container.queryAll((node) => node.type === type)[0];
let bitmaps;

function bitmap(fields) {
  const held = { ...fields, release: () => bitmaps.delete(held) };
  bitmaps.add(held);
  return held;
}

/** As the native module does: it holds bitmaps until released, and saves to a new cache file. */
function manipulate({ width, height }) {
  let size = { width, height };
  const saveAsync = async () => {
    folder.create({ idempotent: true });
    const file = new File(folder, `${newId()}.jpg`);
    file.write(JPEG);
    return { uri: file.uri, ...size };
  };
  return bitmap({
    resize: jest.fn((to) => (size = to)),
    renderAsync: async () => bitmap({ saveAsync }),
  });
}

beforeEach(() => {
  bitmaps = new Set();
  ImageManipulator.manipulate.mockReset().mockImplementation(manipulate);
});
afterEach(() => jest.restoreAllMocks());

describe('capture', () => {
  const cameraOf = (size) => ({ takePictureAsync: jest.fn(async () => bitmap(size)) });

  test('gives the full-size photo in memory, and leaves no file or bitmap', async () => {
    const camera = cameraOf({ width: 3024, height: 4032 });
    expect(await capture(camera)).toEqual({ bytes: JPEG, width: 3024, height: 4032 });
    expect(camera.takePictureAsync.mock.lastCall[0]).toMatchObject({ pictureRef: true });
    expect([leftovers(), bitmaps.size]).toEqual([[], 0]);
  });

  test('brings a larger sensor down to the 50 megapixels that the server takes', async () => {
    const { width, height } = await capture(cameraOf({ width: 9000, height: 12000 }));
    expect(width * height).toBeLessThanOrEqual(50e6);
    expect([width * height > 49.9e6, (width / height).toFixed(3)]).toEqual([true, '0.750']);
  });

  test('leaves nothing behind when the photo cannot be read back', async () => {
    jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('Out of memory'));
    await expect(capture(cameraOf({ width: 30, height: 40 }))).rejects.toThrow('Out of memory');
    expect([leftovers(), bitmaps.size]).toEqual([[], 0]);
  });
});

describe('flattening', () => {
  const label = {
    kind: 'label',
    color: 'red',
    weight: 20,
    at: { x: 900, y: 800 },
    text: '4 units',
  };
  const photo = { width: 3000, height: 4000, marks: [label] };

  async function mount(png) {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    const exported = jest.fn((done) => done(png));
    // `toDataURL` is set on each instance, as it is constructed.
    jest.spyOn(Svg.prototype, 'render').mockImplementation(function () {
      this.toDataURL = exported;
      return drawSvg.call(this);
    });
    const handlers = { onDone: jest.fn(), onError: jest.fn() };
    await render(<Flattener uri="data:image/jpeg;base64,/9j/" photo={photo} {...handlers} />);
    await waitFor(() => expect(hostOf('RNSVGImage')).toBeDefined());
    return { exported, ...handlers };
  }
  const drawSvg = Svg.prototype.render;
  const load = () => fireEvent(hostOf('RNSVGImage'), 'load', { nativeEvent: {} });

  test('exports photo and marks at 2,560 pixels once the photo has loaded, then cleans up', async () => {
    const { exported, onDone } = await mount('iVBO\nRw==');
    const svg = screen.container.queryAll(({ props }) => props.vbWidth !== undefined)[0];
    expect(svg.props).toMatchObject({ bbWidth: 640, bbHeight: 854, vbWidth: 3000, vbHeight: 4000 });
    expect(hostOf('RNSVGTSpan').props.content).toBe('4 units');
    expect(hostOf('RNSVGImage').props.src.uri).toBe(leftovers()[0].uri);
    expect(exported).not.toHaveBeenCalled();

    await load();
    await load();
    await waitFor(() => expect(onDone.mock.calls).toEqual([[JPEG]]));
    const size = Platform.OS === 'ios' ? { width: 640, height: 854 } : undefined;
    expect(exported.mock.calls).toEqual([[expect.any(Function), size]]);
    const { calls, results } = ImageManipulator.manipulate.mock;
    expect(calls[1]).toEqual(['data:image/png;base64,iVBORw==']);
    expect(results[1].value.resize).toHaveBeenCalledWith({ width: 1920, height: 2560 });

    await screen.unmount();
    await waitFor(() => expect([leftovers(), bitmaps.size]).toEqual([[], 0]));
  });

  test('reports an export that gives nothing, and still cleans up', async () => {
    const { onDone, onError } = await mount(undefined);
    await load();
    await waitFor(() => expect(onError).toHaveBeenCalled());
    expect(onDone).not.toHaveBeenCalled();
    await screen.unmount();
    await waitFor(() => expect(leftovers()).toEqual([]));
  });
});

test('pictures that a crash left in the cache are removed at launch', async () => {
  await (await manipulate({}).renderAsync()).saveAsync();
  expect(leftovers()).toHaveLength(1);
  discardLeftovers();
  expect(leftovers()).toEqual([]);
});

test('a photo on the screen is cached in memory only', async () => {
  await render(<PrivateImage uri="data:image/jpeg;base64,/9j/" />);
  expect(screen.root.props.cachePolicy).toBe('memory');
});

test("the settings button opens the system's settings", async () => {
  const open = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  expect(await openCameraSettings()).toBeNull();
  expect(open).toHaveBeenCalled();
});
