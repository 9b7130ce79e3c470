import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Photo } from '@salon/core/contract/treatments';
import { phaseLabels } from '@salon/core/treatments/record';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { useRowState, useUploadProgress } from '@/hooks/use-outbox';
import { growsAtMost } from '@/lib/text-scale';
import { PhotoView } from './photo-view';

/** On the picture for as long as the server lacks it, or its marks. */
function SendingState({ photo, path }: { photo: Photo; path: string }): ReactElement | null {
  const state = useRowState('treatmentRecord', photo.id);
  const share = useUploadProgress(path);
  if (!state) return null;
  const waiting = share === null ? 'Waiting' : `Sending ${Math.round(share * 100)}%`;
  return (
    <View className="absolute inset-x-0 bottom-0 bg-ink">
      <Text variant="caption" color="card" className="py-0.5 text-center" {...growsAtMost(1.3)}>
        {state === 'review' ? 'Not sent' : waiting}
      </Text>
      <View className="h-1 bg-accent" style={{ width: `${(share ?? 0) * 100}%` }} />
    </View>
  );
}

interface PhotoTileProps {
  photo: Photo;
  /** Left out, the tile shows the marks, if any, and names only the phase. */
  version?: 'Original' | 'Annotated';
  onPress: () => void;
}

export function PhotoTile({ photo, version, onPress }: PhotoTileProps): ReactElement {
  const phase = phaseLabels[photo.phase];
  const path = (version === 'Annotated' && photo.annotatedPath) || photo.originalPath;
  return (
    <Touch
      label={version ? `${phase}, ${version.toLowerCase()}` : `${phase}, open photo`}
      className={version ? 'w-[100px]' : 'w-[72px]'}
      onPress={onPress}
    >
      <View className="mb-1 aspect-[4/5] w-full overflow-hidden rounded-field bg-line">
        <PhotoView photo={photo} marked={version !== 'Original'} />
        <SendingState photo={photo} path={path} />
      </View>
      <Text variant={version ? 'label' : 'caption'} {...growsAtMost(1.6)}>
        {phase}
      </Text>
      {version && (
        <Text variant="caption" {...growsAtMost(1.6)}>
          {version}
        </Text>
      )}
    </Touch>
  );
}
