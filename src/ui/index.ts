export { ActivityContext } from './activity';
export { useAnnouncement } from './announcement';
export { BarButton, Button, IconButton, type Command } from './Button';
export { Chip, ChipChoice, Tabs, type Option } from './choices';
export { requiredContext } from './context';
export { useAttempt } from './dialogs/context';
export { OverlayProvider } from './dialogs/OverlayProvider';
export { OverlayView } from './dialogs/OverlayView';
export { Sheet } from './dialogs/Sheet';
export { useDialogs } from './dialogs/useDialogs';
export { Field, FieldBox, Input, SearchBox, TextField } from './fields';
export { FilterChips } from './FilterChips';
export { BackButton } from './Header';
export { Highlighted } from './Highlighted';
export { Icon, IconBadge, type Glyph } from './Icon';
export { Card, Center, Column, Row } from './layout';
export { List } from './List';
export { LockContext } from './LockButton';
export { CheckMark } from './marks';
export { Monogram } from './Monogram';
export { CheckRow, ListRow, Section, SwitchRow } from './rows';
export { END_CLEARANCE, Screen } from './Screen';
export { Segments } from './Segments';
export { Banner, EmptyState, NoMatches, ProgressBar, Spinner } from './states';
export { Text } from './Text';
export {
  BAR_MAX_FONT_SCALE,
  radius,
  spacing,
  TOUCH_SIZE,
  type,
  useTheme,
  type ColorRole,
  type Tint,
} from './theme';
export { Touchable, type Action } from './Touchable';
