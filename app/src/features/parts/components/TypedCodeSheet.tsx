import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footer, Sheet, TextField, useCloseThen } from '../../../shared/components';

interface TypedCodeSheetProps {
  visible: boolean;
  onCode(code: string): void;
  onClose(): void;
}

export function TypedCodeSheet({ visible, onCode, onClose }: TypedCodeSheetProps) {
  const { t } = useTranslation();
  const { closeThen, onDismiss } = useCloseThen(onClose);
  const [typed, setTyped] = useState('');
  const code = typed.trim();

  function submit() {
    if (code) {
      setTyped('');
      closeThen(() => onCode(code));
    }
  }

  return (
    <Sheet
      visible={visible}
      title={t('parts.scan.type')}
      onClose={onClose}
      onDismiss={onDismiss}
      footer={
        <Footer>
          <Button label={t('parts.scan.find')} disabled={!code} onPress={submit} />
        </Footer>
      }
    >
      <TextField
        autoFocus
        kind="code"
        label={t('parts.scan.code')}
        value={typed}
        onChange={setTyped}
        onSubmit={submit}
      />
    </Sheet>
  );
}
