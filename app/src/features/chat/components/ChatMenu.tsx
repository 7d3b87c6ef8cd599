import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../services/workspace';
import { ActionMenu, HeaderAction, Sheet, useCloseThen } from '../../../shared/components';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { useHistoryEdits } from '../hooks/useHistory';
import { Examples, type ExamplesProps } from './Examples';

/** A desktop shows the examples beside the chat, which leaves only clearing it. */
export function ChatMenu({ hasHistory, jobId, onPick }: ExamplesProps & { hasHistory: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const history = useHistoryEdits();
  const [showsExamples, setShowsExamples] = useState(false);
  const close = () => setShowsExamples(false);
  const { closeThen, onDismiss } = useCloseThen(close);

  const { run: askToClear } = useDestructiveAction(
    {
      title: t('chat.clear.title'),
      message: t('chat.clear.message'),
      confirmLabel: t('chat.clear.action'),
    },
    () => history.clear(),
  );
  const clear = {
    icon: 'trash-outline',
    label: t('chat.clear.action'),
    disabled: !isOnline || !hasHistory,
    onPress: askToClear,
  } as const;

  return isWide ? (
    hasHistory && <HeaderAction {...clear} />
  ) : (
    <>
      <ActionMenu
        actions={[
          {
            icon: 'bulb-outline',
            label: t('chat.examples.show'),
            disabled: !isOnline,
            onPress: () => setShowsExamples(true),
          },
          { ...clear, destructive: true },
        ]}
      />
      <Sheet
        visible={showsExamples}
        title={t('chat.examples.title')}
        subtitle={t('chat.examples.hint')}
        onClose={close}
        onDismiss={onDismiss}
      >
        <Examples jobId={jobId} onPick={example => closeThen(() => onPick(example))} />
      </Sheet>
    </>
  );
}
