export { AmountRow } from './AmountRow';
export { BrandMark } from './BrandMark';
export { Button } from './Button';
export { Card, CardSegment, Divider, RowGroup } from './Card';
export { Chip, ChipRow } from './Chip';
export { EmptyState, LoadingState } from './EmptyState';
export { BaseInput } from './forms/BaseInput';
export { CheckboxMark, CheckboxRow } from './forms/CheckboxRow';
export { DateRow } from './forms/DateRow';
export { FieldError } from './forms/FieldError';
export { FieldRow } from './forms/FieldRow';
export { FormTextField } from './forms/FormTextField';
export { SearchField } from './forms/SearchField';
export { SearchToggle } from './forms/SearchToggle';
export { SelectRow } from './forms/SelectRow';
export { SwitchRow } from './forms/SwitchRow';
export { TimeInput } from './forms/TimeInput';
export { useLastDefined } from './forms/useLastDefined';
export { useFormField, useRecordForm, useSchemaForm, type SchemaForm } from './forms/useSchemaForm';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { Columns } from './layout/Columns';
export { usePageGutter } from './layout/contentContext';
export { List } from './layout/List';
export type { ListItemInfo } from './layout/listProps';
export { NotFoundPage } from './layout/NotFoundPage';
export { Page } from './layout/Page';
export { ScrollContent } from './layout/ScrollContent';
export { Row, Stack } from './layout/Stack';
export { TabPage } from './layout/TabPage';
export { ListRow } from './ListRow';
export { Notice } from './Notice';
export { useFeedback } from './overlays/feedbackStore';
export { MenuButton } from './overlays/MenuButton';
export { OptionSheet, type Option } from './overlays/OptionSheet';
export { Sheet } from './overlays/Sheet';
export { PdfPreview } from './PdfPreview';
export { PeriodStepper } from './PeriodStepper';
export { PressableRow } from './PressableRow';
export { ProgressBar } from './ProgressBar';
export { RowValue } from './RowValue';
export { SectionHeader } from './SectionHeader';
export { SegmentedControl } from './SegmentedControl';
export { StatusPill } from './StatusPill';
export { Text } from './Text';
export {
  createStyles,
  getPracticeColors,
  useIsCompact,
  useIsLargeText,
  useIsWide,
  usePalette,
  type ColorName,
} from './theme';
export { IconTile, PracticeAvatar } from './Tile';
export { Touchable } from './Touchable';
export { useAndroidBack } from './useAndroidBack';
export { useAnnouncement } from './useAnnouncement';
export { usePendingAction } from './usePendingAction';
export { usePdf } from './usePdf';
