import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type Svg from 'react-native-svg';
import { discardTemporary } from './temporary-files';

/** Enough for print, and a few kilobytes. */
const WIDTH = 900;

/** What a signature pad shows, as a PNG in base64. */
export async function signaturePng(svg: Pick<Svg, 'toDataURL'>): Promise<string> {
  const drawn = await new Promise<string>((resolve) => svg.toDataURL(resolve));
  // iOS breaks its base64 into lines.
  const image = await ImageManipulator.manipulate(
    `data:image/png;base64,${drawn.replace(/\s/g, '')}`,
  )
    .resize({ width: WIDTH })
    .renderAsync();
  const { uri, base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  discardTemporary(uri);
  if (!base64) throw new Error('The signature could not be encoded');
  return base64;
}
