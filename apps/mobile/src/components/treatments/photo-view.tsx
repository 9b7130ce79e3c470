import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Photo } from '@salon/core/contract/treatments';
import { Icon } from '@/components/ui/icon';
import { colors } from '@/constants/theme';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import { MarkShapes } from './mark-shapes';
import { PrivateImage } from './private-image';

interface PhotoViewProps {
  photo: Photo;
  marked?: boolean;
  /** The whole photo at full size. Otherwise the thumbnail, cropped to fill. */
  full?: boolean;
}

/** Fills its parent with a photo and, if `marked`, its marks. */
export function PhotoView({ photo, marked, full }: PhotoViewProps): ReactElement {
  const thumbnail = usePhotoUri(photo, 'thumbnailPath');
  const original = usePhotoUri(photo, full ? 'originalPath' : null);
  const uri = original.data ?? thumbnail.data;
  if (!uri) {
    const icon = thumbnail.status === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline';
    return (
      <View aria-hidden className="absolute inset-0 items-center justify-center">
        {thumbnail.status === 'loading' ? (
          <ActivityIndicator color={colors.outline} />
        ) : (
          <Icon name={icon} size={26} color="outline" />
        )}
      </View>
    );
  }
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <PrivateImage uri={uri} contentFit={full ? 'contain' : 'cover'} />
      {marked && photo.marks.length > 0 && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${photo.width} ${photo.height}`}
          preserveAspectRatio={full ? 'xMidYMid meet' : 'xMidYMid slice'}
          style={StyleSheet.absoluteFill}
        >
          <MarkShapes marks={photo.marks} />
        </Svg>
      )}
    </View>
  );
}
