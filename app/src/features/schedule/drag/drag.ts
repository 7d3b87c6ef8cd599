import type { Instant, Job, ServiceRequest } from '@vanclerk/core';
import { createContext } from 'react';
import { Animated } from 'react-native';
import { createStore, useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useProvided } from '../../../shared/hooks/useProvided';
import type { Block, Rect, Spot } from '../layout/board';

/** What is being dragged, and where it was taken hold of, from its own top left corner. */
export type Dragged = { grip: Spot; width: number } & (
  | { job: Job; from?: Block; request?: undefined }
  | { request: ServiceRequest; job?: undefined; from?: undefined }
);

export type Slot = Rect & { memberId: string | null; start: Instant; end: Instant };

export type Target = Slot | 'tray';

export interface DropZone {
  /** Called as a drag begins, to learn where the zone is in the window. */
  measure(): void;
  targetAt(pointer: Spot, dragged: Dragged): Target | undefined;
}

interface DragState {
  dragged?: Dragged;
  target?: Target;
}

/** One drag at a time. Only the ghost follows the pointer; nothing else draws until the target changes. */
export class Drag {
  readonly state = createStore<DragState>(() => ({}));
  readonly zones = new Set<DropZone>();
  readonly position = new Animated.ValueXY();
  pointer: Spot = { x: 0, y: 0 };
  onDrop?: (dragged: Dragged, target: Target) => void;
  private swallowsTaps = false;

  begin(dragged: Dragged, pointer: Spot): void {
    this.swallowsTaps = true;
    this.zones.forEach(zone => zone.measure());
    this.pointer = pointer;
    this.position.setValue(pointer);
    this.state.setState({ dragged });
  }

  move(pointer = this.pointer): void {
    const { dragged, target: before } = this.state.getState();
    if (dragged) {
      this.pointer = pointer;
      this.position.setValue(pointer);
      const target = [...this.zones].map(zone => zone.targetAt(pointer, dragged)).find(Boolean);
      this.state.setState({ target: shallow(target, before) ? before : target });
    }
  }

  end(isCancelled: boolean): void {
    const { dragged, target } = this.state.getState();
    if (dragged) {
      // A browser's click comes right after the drag that it ends, before any timer.
      setTimeout(() => (this.swallowsTaps = false));
      this.state.setState({}, true);
    }
    if (dragged && target && !isCancelled) {
      this.onDrop?.(dragged, target);
    }
  }

  unlessDragged(tap: () => void): void {
    if (!this.swallowsTaps) {
      tap();
    }
  }
}

export const DragContext = createContext<Drag | null>(null);

export const useDrag = () => useProvided(DragContext);

export const useDragState = <Selected>(select: (state: DragState) => Selected) =>
  useStore(useDrag().state, select);
