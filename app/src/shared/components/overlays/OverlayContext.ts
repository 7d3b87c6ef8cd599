import { createContext } from 'react';
import { useProvided } from '../../hooks/useProvided';
import type { Action } from '../ui/Button';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Names what will happen, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ToastOptions {
  tone?: 'success' | 'info' | 'error';
  action?: Action;
}

export interface Question extends ConfirmOptions {
  id: number;
  answer(isConfirmed: boolean): void;
}

export interface ToastMessage extends ToastOptions {
  id: number;
  message: string;
  dismiss(): void;
}

export interface OverlayActions {
  confirm(options: ConfirmOptions): Promise<boolean>;
  toast(message: string, options?: ToastOptions): void;
  /** Notes that a sheet is open, until the function that it returns is called. */
  addSheet(id: string): () => void;
  /** Keeps toasts at least this far above the window's foot. Zero lifts the claim. */
  keepClear(id: string, height: number): void;
}

export interface OverlayState {
  question: Question | undefined;
  toast: ToastMessage | undefined;
  topSheet: string | undefined;
  clearance: number;
}

export const OverlayActionsContext = createContext<OverlayActions | null>(null);
export const OverlayStateContext = createContext<OverlayState | null>(null);

export const useConfirm = () => useProvided(OverlayActionsContext).confirm;

export const useToast = () => useProvided(OverlayActionsContext).toast;
