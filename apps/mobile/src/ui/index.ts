export { Amount } from './chit/Amount';
export { AmountHeading } from './chit/AmountHeading';
export { COUNTDOWN_RING_WIDTH_DP, CountdownRing } from './chit/CountdownRing';
export { DrawWheel } from './chit/DrawWheel';
export { LiveBadge } from './chit/LiveBadge';
export { MonthProgress } from './chit/MonthProgress';
export * from './chit/StatusChips';
export { TicketBadge } from './chit/TicketBadge';

export { Avatar } from './content/Avatar';
export { Card } from './content/Card';
export { CardFooter } from './content/CardFooter';
export { Chip } from './content/Chip';
export { CountBadge } from './content/CountBadge';
export { DetailRow } from './content/DetailRow';
export { IntroductionCard } from './content/IntroductionCard';
export { ListRow } from './content/ListRow';
export { ProgressBar } from './content/ProgressBar';
export { RowGroup } from './content/RowGroup';
export { RowSection } from './content/RowSection';
export { Section } from './content/Section';
export { Stat, StatRow } from './content/Stat';
export { StatusTimeline, type TimelineStep } from './content/StatusTimeline';
export { SummaryCard } from './content/SummaryCard';

export { Button, type ButtonAction } from './controls/Button';
export { ButtonRow } from './controls/ButtonRow';
export { ChoiceChip } from './controls/ChoiceChip';
export { CopyRow } from './controls/CopyRow';
export { FilterRow } from './controls/FilterRow';
export { FilterTabs } from './controls/FilterTabs';
export { IconButton } from './controls/IconButton';
export { Input } from './controls/Input';
export { LanguagePicker } from './controls/LanguagePicker';
export { type Option } from './controls/option';
export { OptionRow } from './controls/OptionRow';
export { RangeSlider } from './controls/RangeSlider';
export { SearchField } from './controls/SearchField';
export { SwitchRow } from './controls/SwitchRow';
export { useDebouncedValue } from './controls/use-debounced-value';
export { useSearch } from './controls/use-search';

export { BlockedState } from './feedback/BlockedState';
export { EmptyState, type EmptyStateProps } from './feedback/EmptyState';
export { ErrorNotice } from './feedback/ErrorNotice';
export { Notice } from './feedback/Notice';
export { OfflineBanner } from './feedback/OfflineBanner';
export { RootedNotice } from './feedback/RootedNotice';
export { SaveErrorNotice } from './feedback/SaveErrorNotice';
export { Skeleton, type SkeletonShape } from './feedback/Skeleton';
export { SuccessView } from './feedback/SuccessView';
export { ToastProvider, useToast } from './feedback/Toast';

export * from './forms/ChoiceFields';
export { CodeField } from './forms/CodeField';
export { FieldLayout, type FieldProps } from './forms/FieldLayout';
export { FieldCard, FieldSection } from './forms/FieldSection';
export * from './forms/FormattedFields';
export {
  formatAmountInput,
  formatDateInput,
  formatPercentInput,
  formatTimeInput,
} from './forms/input-formats';
export { PressableField } from './forms/PressableField';
export { ReasonField } from './forms/ReasonField';
export * from './forms/rules';
export { TextField } from './forms/TextField';
export { TimeField } from './forms/TimeField';
export { useConfirmedSubmission } from './forms/use-confirmed-submission';
export { useDiscardGuard } from './forms/use-discard-guard';
export { useFormExit } from './forms/use-form-exit';
export { useValidatedForm, type FormOutput } from './forms/use-validated-form';

export { Illustration } from './illustrations/Illustration';

export { Divider } from './primitives/Divider';
export { Icon } from './primitives/Icon';
export { IconTile } from './primitives/IconTile';
export { Row, Stack } from './primitives/Stack';
export { Text } from './primitives/Text';
export { Touchable } from './primitives/Touchable';

export { EditorScreen } from './screens/EditorScreen';
export { ListScreen } from './screens/ListScreen';
export { navigateBack } from './screens/navigate-back';
export { QueryBoundary, QueryScreen } from './screens/QueryScreen';
export { QueryView, StaleDataNotice, type QueryState } from './screens/QueryView';
export { Screen } from './screens/Screen';
export { TabBar } from './screens/TabBar';

export { ConfirmSheet } from './sheets/ConfirmSheet';
export { ReasonSheet } from './sheets/ReasonSheet';
export { Select } from './sheets/Select';
export { Sheet } from './sheets/Sheet';
export { useConflictDetection } from './sheets/use-conflict-detection';

export { type ColorName, type Tone } from './theme/colors';
export { loadLanguageFonts, useLanguageFonts } from './theme/fonts';
export { DURATIONS_MS, RADII, SPACING } from './theme/metrics';
export { ThemeScope, useTheme } from './theme/ThemeScope';
export { useTitleVariant } from './theme/use-title-variant';
export { useIsRowWidthLimited, useTextWidthScale } from './theme/use-text-width-scale';
