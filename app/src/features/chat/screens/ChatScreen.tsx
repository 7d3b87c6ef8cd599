import type { ChatChoice } from '@vanclerk/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList, TextInput } from 'react-native';
import { useCollection, useIsOnline } from '../../../services/workspace';
import { Header, Screen } from '../../../shared/components';
import { useLeaveGuard } from '../../../shared/forms';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import type { ScreenProps } from '../../../shared/navigation';
import { ChatMenu } from '../components/ChatMenu';
import { Composer } from '../components/Composer';
import { Conversation } from '../components/Conversation';
import { DesktopLayout } from '../components/DesktopLayout';
import { JobInView } from '../components/JobInView';
import { NoConversation } from '../components/NoConversation';
import { OutgoingView } from '../components/OutgoingView';
import { useHistory, type Exchange } from '../hooks/useHistory';
import { useOutbox, type Outgoing } from '../hooks/useOutbox';

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const job = useCollection('jobs').get(route.params?.jobId);
  const history = useHistory();
  const outbox = useOutbox();
  const [typed, setTyped] = useState('');
  const field = useRef<TextInput>(null);
  const list = useRef<FlatList<Exchange>>(null);
  const { exchanges = [] } = history;
  const canSend = useIsOnline() && !outbox.isWaiting;
  useLeaveGuard({
    isDirty: typed.trim() !== '' || outbox.outgoing.some(({ failure }) => failure),
    isSaved: () => false,
  });

  function send(text: string, choice?: string) {
    outbox.send({ text, choice, jobId: job?.id });
    list.current?.scrollToOffset({ offset: 0 });
  }

  function sendTyped(text: string) {
    send(text);
    setTyped('');
  }

  function fillIn(text: string) {
    setTyped(text);
    field.current?.focus();
  }

  function edit(failed: Outgoing) {
    fillIn(`${failed.message.text} ${typed}`.trim());
    outbox.drop(failed);
  }

  const choose = ({ label, value }: ChatChoice) => send(label, value);
  const examples = { jobId: job?.id, onPick: fillIn };

  const messages =
    exchanges.length + outbox.outgoing.length === 0 ? (
      <NoConversation history={history} {...examples} />
    ) : (
      <Conversation
        ref={list}
        exchanges={exchanges}
        onChoose={canSend ? choose : undefined}
        onLoadEarlier={history.loadEarlier}
      >
        {outbox.outgoing.map(outgoing => (
          <OutgoingView
            key={outgoing.key}
            outgoing={outgoing}
            canRetry={canSend}
            onRetry={() => outbox.retry(outgoing)}
            onEdit={() => edit(outgoing)}
          />
        ))}
      </Conversation>
    );

  const composer = (
    <Composer
      ref={field}
      value={typed}
      onChange={setTyped}
      onSend={canSend ? sendTyped : undefined}
    >
      {job && <JobInView job={job} onRemove={() => navigation.setParams({ jobId: undefined })} />}
    </Composer>
  );

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('chat.title')}
          subtitle={t('chat.promise')}
          onBack={navigation.goBack}
          actions={<ChatMenu hasHistory={exchanges.length > 0} {...examples} />}
        />
      }
      footer={!isWide && composer}
    >
      {isWide ? (
        <DesktopLayout {...examples}>
          {messages}
          {composer}
        </DesktopLayout>
      ) : (
        messages
      )}
    </Screen>
  );
}
