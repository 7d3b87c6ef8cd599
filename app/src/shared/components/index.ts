export * from './fields/CheckMark';
export * from './fields/ChoiceTiles';
export * from './fields/CodeField';
export * from './fields/DateTimeFields';
export type { BaseFieldProps, FieldHandle, FieldProps } from './fields/field';
export * from './fields/FieldRow';
export * from './fields/NumberFields';
export * from './fields/OptionSheet';
export * from './fields/SelectFace';
export * from './fields/SelectField';
export * from './fields/TextField';
export * from './fields/Toggles';

export { BelowTheFold } from './layout/BelowTheFold';
export { Columns, Panel } from './layout/Columns';
export * from './layout/Content';
export * from './layout/Footer';
export * from './layout/Header';
export * from './layout/KeyboardSafe';
export * from './layout/List';
export * from './layout/Screen';
export * from './layout/Table';

export * from './overlays/ActionMenu';
export * from './overlays/ClearOfToasts';
export {
  useConfirm,
  useToast,
  type ConfirmOptions,
  type ToastOptions,
} from './overlays/OverlayContext';
export { ModalOutlet } from './overlays/OverlayOutlet';
export * from './overlays/OverlayProvider';
export * from './overlays/Sheet';
export * from './overlays/useCloseThen';

export * from './ui/Avatar';
export * from './ui/Badge';
export { Button, type Action, type ButtonProps } from './ui/Button';
export * from './ui/Card';
export type * from './ui/choice';
export * from './ui/Divider';
export * from './ui/EmptyState';
export * from './ui/FilterPills';
export * from './ui/Icon';
export * from './ui/IconButton';
export * from './ui/IconTile';
export * from './ui/KeyValue';
export * from './ui/ListRow';
export * from './ui/Logo';
export * from './ui/Looping';
export * from './ui/Notice';
export * from './ui/ProgressBar';
export * from './ui/SearchField';
export * from './ui/Section';
export * from './ui/Segmented';
export * from './ui/Skeleton';
export * from './ui/Stack';
export * from './ui/Steps';
export * from './ui/Tabs';
export { Text, type TextProps } from './ui/Text';
export * from './ui/TotalBar';
export * from './ui/Touchable';
