import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  OverlayActionsContext,
  OverlayStateContext,
  type OverlayActions,
  type Question,
  type ToastMessage,
} from './OverlayContext';
import { OverlayOutlet } from './OverlayOutlet';

const SHORT_TOAST_MS = 3500;
const LONG_TOAST_MS = 8000;

/** Gives `useConfirm` and `useToast`. It goes inside the safe area's provider, around all screens. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [questions, setQuestions] = useState<Question[]>([]);
  const [toast, setToast] = useState<ToastMessage>();
  const [sheets, setSheets] = useState<string[]>([]);
  const [claims, setClaims] = useState<Record<string, number>>({});

  const [actions] = useState((): OverlayActions => {
    let lastId = 0;
    return {
      confirm: options =>
        new Promise(resolve => {
          const id = ++lastId;
          const answer = (isConfirmed: boolean) => {
            setQuestions(open => open.filter(question => question.id !== id));
            resolve(isConfirmed);
          };
          setQuestions(open => [...open, { ...options, id, answer }]);
        }),
      toast(message, options) {
        AccessibilityInfo.announceForAccessibility(message);
        setToast({ ...options, id: ++lastId, message, dismiss: () => setToast(undefined) });
      },
      addSheet(id) {
        setSheets(open => [...open, id]);
        return () => setSheets(open => open.filter(other => other !== id));
      },
      keepClear: (id, height) =>
        setClaims(({ [id]: _old, ...others }) => (height ? { ...others, [id]: height } : others)),
    };
  });

  useEffect(() => {
    if (toast) {
      const needsTime = toast.action || toast.tone === 'error';
      const timer = setTimeout(toast.dismiss, needsTime ? LONG_TOAST_MS : SHORT_TOAST_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  const state = useMemo(
    () => ({
      question: questions[0],
      toast,
      topSheet: sheets.at(-1),
      clearance: Math.max(0, ...Object.values(claims)),
    }),
    [questions, toast, sheets, claims],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={state}>
        {children}
        <OverlayOutlet />
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}
