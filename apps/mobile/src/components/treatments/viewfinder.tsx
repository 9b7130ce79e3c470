import { CameraView, type CameraType } from 'expo-camera';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Photo } from '@salon/core/contract/treatments';
import { scaleOf, wholeView } from '@salon/core/drawing/viewport';
import { useSize } from '@/hooks/use-size';
import { classNames } from '@/lib/class-names';
import { PhotoView } from './photo-view';

// The shape of a phone's sensor. iOS crops the photo to the preview, so any other would lose some.
const UPRIGHT = { width: 3, height: 4 };
const ON_ITS_SIDE = { width: 4, height: 3 };

function Grid(): ReactElement {
  return (
    <View pointerEvents="none" className="absolute inset-0 opacity-50">
      <View className="absolute inset-x-1/3 inset-y-0 border-x border-card" />
      <View className="absolute inset-x-0 inset-y-1/3 border-y border-card" />
    </View>
  );
}

interface ViewfinderProps {
  cameraRef: Ref<CameraView>;
  facing: CameraType;
  torch: boolean;
  grid: boolean;
  /** Shows faintly over the picture, to match the angle. */
  ghost?: Photo;
  onReady: () => void;
  onError: () => void;
  children?: ReactNode;
}

export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { cameraRef, facing, torch, grid, ghost, onReady, onError, children } = props;
  const window = useWindowDimensions();
  const [room, onLayout] = useSize();
  const shape = window.width > window.height ? ON_ITS_SIDE : UPRIGHT;
  const unit = room ? scaleOf(wholeView(shape, room)) : 0;

  return (
    <View testID="viewfinder" className="flex-1" onLayout={onLayout}>
      <View className="absolute inset-0 items-center justify-center">
        <View
          className="overflow-hidden rounded-card bg-ink-raised"
          style={{ width: shape.width * unit, height: shape.height * unit }}
        >
          {room && (
            <CameraView
              ref={cameraRef}
              facing={facing}
              enableTorch={torch}
              ratio="4:3"
              responsiveOrientationWhenOrientationLocked
              style={StyleSheet.absoluteFill}
              onCameraReady={onReady}
              onMountError={onError}
            />
          )}
          {ghost && (
            <View
              // NativeWind cannot add a transform to a view that is already mounted.
              key={facing}
              testID="ghost"
              // A phone's front preview is a mirror image, and its photos are not.
              className={classNames(
                'absolute inset-0 opacity-30',
                facing === 'front' && 'native:-scale-x-100',
              )}
            >
              <PhotoView photo={ghost} />
            </View>
          )}
          {grid && <Grid />}
          {children}
        </View>
      </View>
    </View>
  );
}
