import { useEffect, useMemo } from 'react';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import type { ScreenProps } from '../../../shared/navigation';
import { InboxList } from '../components/inbox/InboxList';
import { ReviewDesk } from '../components/review/ReviewDesk';
import { useInbox } from '../hooks/useInbox';

export function DraftsScreen({ navigation, route: { params } }: ScreenProps<'Drafts'>) {
  const isWide = useIsWide();
  const { open, toReview } = useInbox();
  const chosenId = params?.id;
  const id = isWide ? (chosenId ?? (toReview[0] ?? open[0])?.id) : undefined;

  // Once shown, a draft stays, however many newer ones come in.
  useEffect(() => {
    if (id && !chosenId) {
      navigation.setParams({ id });
    }
  }, [navigation, id, chosenId]);

  // Or noting the draft in the address would draw it all again.
  const desk = useMemo(
    () =>
      id && (
        <ReviewDesk
          id={id}
          manually={false}
          onOpen={next => navigation.setParams({ id: next })}
          onEnd={() => navigation.setParams({ id: undefined })}
        />
      ),
    [navigation, id],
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
