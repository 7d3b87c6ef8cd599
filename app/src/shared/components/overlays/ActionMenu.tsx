import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { AnchoredMenu, type MenuAction } from './AnchoredMenu';
import { Layer } from './Layer';
import { Sheet } from './Sheet';
import { useCloseThen } from './useCloseThen';

export type { MenuAction };

interface ActionMenuProps {
  title?: string;
  /** Entries that are false are left out, so that `mayDelete && {…}` can stand in the list. */
  actions: readonly (MenuAction | false | null | undefined)[];
  /** Draws the control that opens the menu, in place of the three dots. */
  renderTrigger?(open: () => void): ReactNode;
}

/** A button and its actions: a sheet on a phone, a menu on a desktop. Without any it draws nothing. */
export function ActionMenu({ title, actions, renderTrigger }: ActionMenuProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const anchor = useRef<View>(null);
  const [visible, setVisible] = useState(false);
  const open = () => setVisible(true);
  const close = () => setVisible(false);
  const { closeThen, onDismiss } = useCloseThen(close);
  const offered = actions.filter(action => !!action);
  if (offered.length === 0) {
    return null;
  }

  const name = title ?? t('common.moreActions');
  const layer = { visible, onClose: close, onDismiss };
  return (
    <>
      <View ref={anchor} collapsable={false}>
        {renderTrigger?.(open) ?? (
          <IconButton
            icon="ellipsis-horizontal"
            variant={isWide ? 'outlined' : 'plain'}
            label={t('common.moreActions')}
            onPress={open}
          />
        )}
      </View>
      {isWide ? (
        <Layer {...layer} clear label={name}>
          <AnchoredMenu anchor={anchor} actions={offered} onChoose={closeThen} />
        </Layer>
      ) : (
        <Sheet {...layer} title={name}>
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
      )}
    </>
  );
}
