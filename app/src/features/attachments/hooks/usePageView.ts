import { skipToken, useQuery } from '@tanstack/react-query';
import type { PageSize, Point } from '@vanclerk/core';
import { useState } from 'react';
import { Image } from 'react-native';
import { useCollection } from '../../../services/workspace';
import { FITTED, viewportOf, type Viewport, type Zoom } from '../viewport';
import { useImage } from './useImage';

/** A place on a document. The box's corners are fractions of the page. */
export interface Highlight {
  page: number;
  box: Point[];
  isDoubt?: boolean;
  /** It is only drawn, and doesn't bring itself into view. */
  isPassive?: boolean;
}

/** The server measures each page. A photo that it doesn't have yet is measured here. */
function usePageSize(stored: PageSize | undefined, uri: string | null | undefined) {
  const measure = (address: string) =>
    new Promise<PageSize>((resolve, reject) =>
      Image.getSize(address, (width, height) => resolve({ width, height }), reject),
    );
  const { data, isError } = useQuery({
    queryKey: ['imageSize', uri],
    queryFn: uri && !stored?.width ? () => measure(uri) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
  return stored?.width ? { size: stored } : { size: data, isUndecodable: isError };
}

/** Which page of a document is in view, and how. A new highlight brings itself into view. */
export function usePageView(
  attachmentId: string,
  highlight: Highlight | undefined,
  pageTurns: readonly number[] = [],
) {
  const attachment = useCollection('attachments').get(attachmentId);
  const [frame, setFrame] = useState<PageSize>();
  const [addedTurns, setAddedTurns] = useState<Record<number, number>>({});
  const [moved, setMoved] = useState<{ from: string; page: number; zoom?: Zoom }>();

  const sought = highlight?.isPassive ? undefined : highlight;
  const from = JSON.stringify([attachmentId, sought?.page, sought?.box]);
  const current = moved?.from === from ? moved : undefined;
  const page = current?.page ?? sought?.page ?? 1;
  const turns = ((pageTurns[page - 1] ?? 0) + (addedTurns[page] ?? 0)) % 4;
  const box = highlight?.page === page ? highlight.box : undefined;

  const image = useImage(attachmentId, page);
  const { size, isUndecodable } = usePageSize(attachment?.pages[page - 1], image.data);
  const viewport = size && frame?.width ? viewportOf(size, turns, frame) : undefined;
  const resting = viewport && sought && box ? viewport.showing(box) : FITTED;

  // A pinch and a pan report in the same frame, so each builds on the state, not on what was drawn.
  const move = (change: (within: Viewport, zoom: Zoom) => Zoom) =>
    viewport &&
    setMoved(last => {
      const zoom = (last?.from === from && last.zoom) || resting;
      return { from, page, zoom: change(viewport, zoom) };
    });

  return {
    attachment,
    image,
    isUndecodable,
    page,
    pageCount: attachment?.pages.length ?? 1,
    turns,
    box,
    size: viewport?.size,
    zoom: current?.zoom ?? resting,
    setFrame,
    pan: (by: Point) => move((within, zoom) => within.panned(zoom, by)),
    scale: (factor: number, focus?: Point) =>
      move((within, zoom) => within.scaled(zoom, factor, focus)),
    fit: () => move(() => FITTED),
    openPage: (next: number) => setMoved({ from, page: next }),
    rotate() {
      setAddedTurns(added => ({ ...added, [page]: (added[page] ?? 0) + 1 }));
      setMoved({ from, page });
    },
  };
}

export type PageView = ReturnType<typeof usePageView>;
