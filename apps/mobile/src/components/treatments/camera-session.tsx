import type { CameraType } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Phase, Photo } from '@salon/core/contract/treatments';
import { phaseLabels, photosOf } from '@salon/core/treatments/record';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Touch } from '@/components/ui/touch';
import { colors } from '@/constants/theme';
import { useShutter } from '@/hooks/use-shutter';
import type { Treatment } from '@/hooks/use-treatment';
import { plural } from '@/lib/plural';
import { useAppNavigation } from '@/navigation/params';
import { DarkScreen } from './dark-screen';
import { DarkToggle } from './dark-toggle';
import { PhotoView } from './photo-view';
import { Viewfinder } from './viewfinder';

const NO_CAMERA = 'The camera did not start. Close other apps that use it, then open it again.';

const NEXT_STEP = { compact: true, variant: 'onDark', className: 'grow' } as const;

function ShutterButton(props: {
  busy: boolean;
  ready: boolean;
  onPress: () => void;
}): ReactElement {
  const { busy, ready, onPress } = props;
  return (
    <Touch
      label="Take photo"
      aria-busy={busy}
      disabled={busy || !ready}
      className="h-20 w-20 rounded-full border-4 border-card p-1"
      onPress={onPress}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-card">
        {(busy || !ready) && <ActivityIndicator aria-hidden color={colors.ink} />}
      </View>
    </Touch>
  );
}

interface CameraSessionProps {
  appointmentId: string;
  treatment: Treatment;
  phase: Phase;
}

/** The viewfinder, then the photo just taken with what to do next. */
export function CameraSession({
  appointmentId,
  treatment,
  phase,
}: CameraSessionProps): ReactElement {
  const navigation = useAppNavigation();
  const [{ taken, busy, failure, shoot }, camera] = useShutter(treatment, phase);
  const [status, setStatus] = useState<'starting' | 'ready' | 'broken'>('starting');
  const [facing, setFacing] = useState<CameraType>('back');
  const [torch, setTorch] = useState(false);
  const [grid, setGrid] = useState(true);
  const [step, setStep] = useState<'aim' | 'review' | 'retake'>('aim');
  const [ghostSkips, setGhostSkips] = useState(0);

  const last = taken.at(-1);
  const reviewed = step === 'review' ? last : undefined;
  const replaces = step === 'retake' ? last : undefined;

  // The second After is matched with the second Before, and so on. The last choice is no ghost.
  const befores = phase === 'after' ? photosOf(treatment.record, 'before') : [];
  const afters = photosOf(treatment.record, 'after').length - (replaces ? 1 : 0);
  const ghostAt = (Math.min(afters, befores.length - 1) + ghostSkips) % (befores.length + 1);
  const ghost: Photo | undefined = befores[ghostAt];

  async function takePhoto(): Promise<void> {
    if (await shoot(replaces)) setStep('review');
  }

  const aiming = (
    <View className="min-h-[110px] flex-row items-center justify-around">
      <View className="w-target">
        {befores.length > 0 && (
          <DarkToggle
            icon="layers-outline"
            label="Show the Before"
            on={Boolean(ghost)}
            onPress={() => setGhostSkips(ghostSkips + 1)}
          />
        )}
      </View>
      <ShutterButton busy={busy} ready={status === 'ready'} onPress={takePhoto} />
      <IconButton
        icon="camera-reverse-outline"
        variant="onDark"
        label="Flip camera"
        onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
      />
    </View>
  );
  const reviewing = reviewed && (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <Button {...NEXT_STEP} icon="refresh" label="Retake" onPress={() => setStep('retake')} />
        <Button {...NEXT_STEP} icon="add" label="Another" onPress={() => setStep('aim')} />
        <Button {...NEXT_STEP} icon="checkmark" label="Done" onPress={navigation.goBack} />
      </View>
      <Button
        icon="brush"
        label="Annotate"
        onPress={() => navigation.replace('Annotate', { appointmentId, photoId: reviewed.id })}
      />
    </View>
  );

  return (
    <DarkScreen
      title={replaces ? 'Retake' : `${phaseLabels[phase]} photo`}
      subtitle={treatment.guestName}
      actions={
        !reviewed && (
          <>
            <DarkToggle icon="grid-outline" label="Grid" on={grid} onPress={() => setGrid(!grid)} />
            <DarkToggle
              icon="flashlight-outline"
              label="Torch"
              on={torch}
              onPress={() => setTorch(!torch)}
            />
          </>
        )
      }
      footer={
        <>
          <Notice tone="bad" message={status === 'broken' ? NO_CAMERA : failure} />
          {reviewing ?? aiming}
        </>
      }
    >
      <Viewfinder
        cameraRef={camera}
        facing={facing}
        torch={torch && !reviewed}
        grid={grid}
        ghost={ghost}
        onReady={() => setStatus((now) => (now === 'broken' ? now : 'ready'))}
        onError={() => setStatus('broken')}
      >
        {reviewed && (
          <View className="absolute inset-0 bg-ink">
            <PhotoView photo={reviewed} full />
          </View>
        )}
        {last && (
          <View role="status" className="absolute left-3 top-3">
            <Badge
              tone="good"
              icon="checkmark"
              label={`${taken.length} ${plural(taken.length, 'photo')} saved`}
            />
          </View>
        )}
      </Viewfinder>
    </DarkScreen>
  );
}
