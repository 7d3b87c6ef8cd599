import { infiniteQueryOptions, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { answeredBy, type ChatMessage } from '@vanclerk/core';
import { useEffect, useMemo } from 'react';
import { useMember, useSend } from '../../../services/workspace';

/** What the member wrote, and what the assistant said to it. */
export interface Exchange {
  asked: string;
  reply: ChatMessage;
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const pairUp = (newestFirst: ChatMessage[]): Exchange[] =>
  newestFirst.flatMap((reply, index) =>
    reply.role === 'assistant' ? [{ reply, asked: newestFirst[index + 1]?.text ?? '' }] : [],
  );

function useHistoryQuery() {
  const send = useSend();
  return infiniteQueryOptions({
    queryKey: ['chat', useMember().role],
    async queryFn({ pageParam }): Promise<Page<Exchange>> {
      const page = await send<Page<ChatMessage>>({ path: `/chat?cursor=${pageParam}` });
      return { ...page, items: pairUp(page.items) };
    },
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
  });
}

/** The member's chat, newest first. `exchanges` is undefined until it has loaded. */
export function useHistory() {
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useInfiniteQuery(useHistoryQuery());
  const exchanges = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  const canLoadEarlier = hasNextPage && !isFetching;

  // A page is empty when all of it was about records that the member no longer sees.
  const endsOnEmptyPage = canLoadEarlier && !error && data?.pages.at(-1)?.items.length === 0;
  useEffect(() => {
    if (endsOnEmptyPage) {
      void fetchNextPage();
    }
  }, [endsOnEmptyPage, data, fetchNextPage]);

  return {
    exchanges,
    error,
    reload: () => void refetch(),
    loadEarlier: () => void (canLoadEarlier && fetchNextPage()),
  };
}

export type History = ReturnType<typeof useHistory>;

/** Keeps the loaded history in step with what the server has just answered. */
export function useHistoryEdits() {
  const send = useSend();
  const queryClient = useQueryClient();
  const { queryKey } = useHistoryQuery();

  function edit(change: (items: Exchange[], isNewest: boolean) => Exchange[]) {
    const wasLoading = queryClient.isFetching({ queryKey }) > 0;
    const edited = queryClient.setQueryData(
      queryKey,
      data =>
        data && {
          ...data,
          pages: data.pages.map((page, at) => ({ ...page, items: change(page.items, at === 0) })),
        },
    );
    // A load that began before the change would undo it.
    if (wasLoading || !edited) {
      void queryClient
        .cancelQueries({ queryKey })
        .then(() => queryClient.invalidateQueries({ queryKey }));
    }
  }

  return {
    add(added: Exchange, choice?: string) {
      edit((items, isNewest) => {
        const [last, ...earlier] = items;
        if (!isNewest || items.some(({ reply }) => reply.id === added.reply.id)) {
          return items;
        }
        return last && choice
          ? [added, { ...last, reply: { ...last.reply, ...answeredBy(choice) } }, ...earlier]
          : [added, ...items];
      });
    },
    replace(reply: ChatMessage) {
      edit(items => items.map(item => (item.reply.id === reply.id ? { ...item, reply } : item)));
    },
    async clear() {
      await send({ method: 'DELETE', path: '/chat' });
      edit(() => []);
    },
  };
}
