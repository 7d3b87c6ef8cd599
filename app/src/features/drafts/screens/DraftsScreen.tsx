import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import type { ScreenProps } from '../../../shared/navigation';
import { InboxList } from '../components/inbox/InboxList';
import { ReviewDesk } from '../components/review/ReviewDesk';
import { useInbox } from '../hooks/useInbox';

export function DraftsScreen({ navigation, route: { params } }: ScreenProps<'Drafts'>) {
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const { open, toReview } = useInbox();
  const chosenId = params?.id;
  // While covered it takes up none, since the camera's own Review may be confirming that one.
  const first = isFocused ? (toReview[0] ?? open[0]) : undefined;
  const id = isWide ? (chosenId ?? first?.id) : undefined;
  const choose = useCallback((next?: string) => navigation.setParams({ id: next }), [navigation]);

  // Once shown, a draft stays, however many newer ones come in.
  useEffect(() => {
    if (id && !chosenId) {
      choose(id);
    }
  }, [choose, id, chosenId]);

  // Not `memo`, inside which React 19.2 leaves the shortcuts' effect events stale.
  const desk = useMemo(
    () => id && <ReviewDesk id={id} manually={false} onOpen={choose} onEnd={choose} />,
    [choose, id],
  );

  return (
    desk || (
      <InboxList
        onOpen={(next, options) =>
          navigation.navigate('Review', {
            id: next,
            ...(options?.manually && { enter: 'manually' }),
          })
        }
      />
    )
  );
}
