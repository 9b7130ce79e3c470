import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { useSession } from '@/context/session';
import { useOnline } from '@/hooks/use-online';
import { usePendingChanges } from '@/hooks/use-outbox';
import { useReviewCount } from '@/hooks/use-review';
import { pinnedText } from '@/lib/large-text';
import { useAppNavigation } from '@/navigation/params';
import { changeCount } from './change-count';

const STRIP = 'mx-5 mt-2 flex-row items-center gap-2 rounded-field px-3 py-2';

function ConnectionStrip(): ReactElement | null {
  const online = useOnline();
  const waiting = usePendingChanges().filter((change) => !change.refusal);
  // A change that goes at the first attempt is gone too soon to mention.
  if (online && !waiting.some((change) => change.attempts > 0)) return null;
  const detail =
    waiting.length > 0
      ? `${changeCount(waiting.length)} waiting`
      : 'Changes are saved on this device';
  return (
    <View role="status" aria-live="polite" className={`${STRIP} bg-warn-tint`}>
      <Icon name={online ? 'sync' : 'cloud-offline'} size={18} color="warn" />
      <Text variant="label" className="flex-1" {...pinnedText()}>
        {online ? 'Trying again' : 'Offline'} · {detail}
      </Text>
    </View>
  );
}

function ReviewStrip(): ReactElement | null {
  const navigation = useAppNavigation();
  const { name } = useRoute();
  const count = useReviewCount();
  if (count === 0 || name === 'NeedsReview') return null;
  return (
    <Touch
      label={null}
      className={`${STRIP} min-h-target bg-bad-tint`}
      onPress={() => navigation.navigate('NeedsReview')}
    >
      <Icon name="alert-circle" size={18} color="bad" />
      <Text variant="label" className="flex-1" {...pinnedText()}>
        {changeCount(count)} to review
      </Text>
      <Icon name="chevron-forward" size={18} color="bad" />
    </Touch>
  );
}

/** Under every screen's header: whether the server is out of reach, and what waits. */
export function OfflineBanner(): ReactElement | null {
  if (useSession().status !== 'signedIn') return null;
  return (
    <>
      <ConnectionStrip />
      <ReviewStrip />
    </>
  );
}
