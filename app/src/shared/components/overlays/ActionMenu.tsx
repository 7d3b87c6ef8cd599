import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import type { Action } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';
import { useCloseThen } from './useCloseThen';

export interface MenuAction extends Action {
  subtitle?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionMenuProps {
  title?: string;
  /** Entries that are false are left out, so that `mayDelete && {…}` can stand in the list. */
  actions: readonly (MenuAction | false | null | undefined)[];
  /** Draws the control that opens the menu, in place of the three dots. */
  renderTrigger?(open: () => void): ReactNode;
}

/** A button and the sheet of actions that it opens. Without actions it draws nothing. */
export function ActionMenu({ title, actions, renderTrigger }: ActionMenuProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [visible, setVisible] = useState(false);
  const open = () => setVisible(true);
  const close = () => setVisible(false);
  const { closeThen, onDismiss } = useCloseThen(close);
  const offered = actions.filter(action => !!action);
  if (offered.length === 0) {
    return null;
  }

  return (
    <>
      {renderTrigger?.(open) ?? (
        <IconButton
          icon="ellipsis-horizontal"
          variant={isWide ? 'outlined' : 'plain'}
          label={t('common.moreActions')}
          onPress={open}
        />
      )}
      <Sheet
        visible={visible}
        title={title ?? t('common.moreActions')}
        width={420}
        onClose={close}
        onDismiss={onDismiss}
      >
        <View>
          {offered.map(({ label, icon, subtitle, destructive, disabled, onPress }) => (
            <ListRow
              key={label}
              position="plain"
              chevron={false}
              leading={icon && <IconTile icon={icon} tone={destructive ? 'brand' : 'slate'} />}
              title={
                destructive ? (
                  <Text variant="label" tone="brand">
                    {label}
                  </Text>
                ) : (
                  label
                )
              }
              subtitle={subtitle}
              disabled={disabled}
              onPress={() => closeThen(onPress)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
