import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import Svg, { Image } from 'react-native-svg';
import type { Photo } from '@salon/core/contract/treatments';
import type { Size } from '@salon/core/drawing/geometry';
import { sizeWithin } from '@salon/core/drawing/viewport';
import { limits } from '@salon/core/limits';
import { MarkShapes } from '@/components/treatments/mark-shapes';
import { encodeJpeg } from './encode-jpeg';
import { discardTemporary, takeTemporary } from './temporary-files';

/** Neither platform reports a photo that fails to load in an Svg. */
const PATIENCE_MS = 60_000;

export interface FlattenerProps {
  /** The original, as a `data:` URI. */
  uri: string;
  photo: Pick<Photo, 'width' | 'height' | 'marks'>;
  onDone: (jpeg: Uint8Array) => void;
  onError: (error: unknown) => void;
}

async function exportJpeg(svg: Svg, points: Size, pixels: Size): Promise<Uint8Array> {
  // iOS takes the size in points. Android would take it in pixels, and by itself uses the view's.
  const options = Platform.OS === 'ios' ? points : undefined;
  const png = await new Promise<string | undefined>((resolve) => svg.toDataURL(resolve, options));
  if (!png) throw new Error('The drawing could not be exported');
  const { uri } = await encodeJpeg(`data:image/png;base64,${png.replace(/\s/g, '')}`, pixels);
  return takeTemporary(uri);
}

/**
 * Makes one annotated copy, from the props that it is mounted with. Android exports an Svg only
 * after drawing it, so it belongs in the window, behind the screens.
 */
export function Flattener({ uri, photo, onDone, onError }: FlattenerProps): ReactElement | null {
  const svg = useRef<Svg>(null);
  const exporting = useRef(false);
  const [pixels] = useState(() => sizeWithin(photo, limits.annotatedEdge));
  // A file with a new name each time: Android sends no `onLoad` for a URI that it has in memory.
  const [scaledUri, setScaledUri] = useState<string | null>(null);
  const scale = useEffectEvent(() => encodeJpeg(uri, pixels));
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const scaling = scale().then((scaled) => scaled.uri);
    scaling.then(setScaledUri, fail);
    const timer = setTimeout(() => fail(new Error('The photo did not load')), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      void Promise.allSettled([scaling.then(discardTemporary)]);
    };
  }, []);

  if (!scaledUri) return null;
  const points = {
    width: Math.ceil(pixels.width / PixelRatio.get()),
    height: Math.ceil(pixels.height / PixelRatio.get()),
  };
  const whole = { width: photo.width, height: photo.height };

  function onLoad(): void {
    if (!svg.current || exporting.current) return;
    exporting.current = true;
    exportJpeg(svg.current, points, pixels).then(onDone, onError);
  }

  return (
    <View aria-hidden pointerEvents="none" className="absolute left-0 top-0">
      <Svg
        ref={svg}
        {...points}
        viewBox={`0 0 ${whole.width} ${whole.height}`}
        preserveAspectRatio="none"
      >
        <Image href={{ uri: scaledUri }} {...whole} preserveAspectRatio="none" onLoad={onLoad} />
        <MarkShapes marks={photo.marks} />
      </Svg>
    </View>
  );
}
