import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useSearch } from '../../hooks/useSearch';
import { Content } from '../layout/Content';
import { Footer } from '../layout/Footer';
import { useFrameStyle } from '../layout/frame';
import { drawnOnce, VIRTUALISED } from '../layout/List';
import { Sheet } from '../overlays/Sheet';
import { useCloseThen } from '../overlays/useCloseThen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { CheckMark } from './CheckMark';

export interface Option<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** More words that a search finds it by. */
  keywords?: string;
}

export interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  selected?: readonly Value[];
  /** Stays open after a pick, and has a Done button. */
  multiple?: boolean;
  /** By default, when the list is long. */
  searchable?: boolean;
  /** Offers to make what the list lacks. It is handed what was searched for. */
  addNew?: { label: string; onPress(query: string): void };
  /** Shown when there are no options at all. */
  emptyMessage?: string;
  onSelect(value: Value): void;
  onClose(): void;
}

const SEARCHABLE_FROM = 13;

export function OptionSheet<Value>({
  visible,
  title,
  subtitle,
  addNew,
  onSelect,
  onClose,
  ...list
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const { closeThen, onDismiss } = useCloseThen(onClose);
  const { options, multiple, searchable = options.length >= SEARCHABLE_FROM } = list;
  return (
    <Sheet
      visible={visible}
      title={title}
      subtitle={subtitle}
      scroll={false}
      tall={searchable}
      onClose={onClose}
      onDismiss={onDismiss}
      footer={
        multiple && (
          <Footer>
            <Button label={t('common.done')} onPress={onClose} />
          </Footer>
        )
      }
    >
      <Options
        {...list}
        searchable={searchable}
        onSelect={value => (multiple ? onSelect(value) : closeThen(() => onSelect(value)))}
        addNew={addNew && { ...addNew, onPress: query => closeThen(() => addNew.onPress(query)) }}
      />
    </Sheet>
  );
}

const wordsOf = ({ label, subtitle, keywords }: Option<unknown>) => [label, subtitle, keywords];

type OptionsProps<Value> = Omit<OptionSheetProps<Value>, 'visible' | 'title' | 'onClose'>;

function Options<Value>({
  options,
  selected,
  multiple,
  searchable,
  addNew,
  emptyMessage,
  onSelect,
}: OptionsProps<Value>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const frame = useFrameStyle();
  const { query, setQuery, found: matches } = useSearch<Option<Value>>(options, wordsOf);

  const pickOnlyMatch = () => {
    if (matches.length === 1 && matches[0]) {
      onSelect(matches[0].value);
    }
  };

  const rowOf = ({ value, label, subtitle, leading, trailing }: Option<Value>) => {
    const checked = selected?.includes(value) ?? false;
    return (
      <ListRow
        {...(selected && { role: multiple ? 'checkbox' : 'radio', 'aria-checked': checked })}
        position="plain"
        chevron={false}
        title={label}
        subtitle={subtitle}
        leading={leading}
        trailing={trailing ?? (selected && <CheckMark checked={checked} round={!multiple} />)}
        onPress={() => onSelect(value)}
      />
    );
  };

  return (
    <>
      {(searchable || addNew) && (
        <Content gap="sm" style={styles.tools}>
          {searchable && (
            <SearchField
              value={query}
              onChange={setQuery}
              onSubmit={pickOnlyMatch}
              autoFocus={isWide}
            />
          )}
          {addNew && (
            <Button
              variant="tinted"
              icon="add"
              label={addNew.label}
              onPress={() => addNew.onPress(query.trim())}
            />
          )}
        </Content>
      )}
      <FlatList
        {...VIRTUALISED}
        data={matches}
        keyExtractor={option => String(option.value)}
        renderItem={drawnOnce(rowOf)}
        contentContainerStyle={[frame, styles.options]}
        ListEmptyComponent={
          options.length > 0 ? (
            <EmptyState
              compact
              icon="search-outline"
              tone="slate"
              title={t('kit.noMatch')}
              message={t('kit.noMatchHint')}
            />
          ) : (
            <EmptyState
              compact
              icon="file-tray-outline"
              tone="slate"
              title={emptyMessage ?? t('kit.noOptions')}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  options: { paddingTop: 2, paddingBottom: spacing.md },
});
