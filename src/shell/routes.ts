import { useNavigation, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { readings } from '../storage/schema/insights';

type ReadingType = (typeof readings.$inferSelect)['type'];

/** Without `id`, the form creates a record. */
interface InsightParams {
  profileId: string;
  id?: string;
}

/** Every screen of the unlocked app, with its parameters: ids and enums, never content. */
export interface Routes {
  Home: undefined;
  Search: undefined;

  Vault: { folderId: string } | undefined;
  VaultCamera: { folderId: string | null };
  /** `index` is the file's position in its folder, if the caller knows it. */
  Viewer: { id: string; index?: number };

  Notes: undefined;
  Note: { id: string };

  Contacts: undefined;
  Contact: { id: string };
  /** Without `id`, creates a contact, with `groupId` preselected. */
  EditContact: { id?: string; groupId?: string };
  ContactGroups: undefined;

  Reminders: undefined;
  Reminder: { id: string } | undefined;

  Insights:
    | {
        tab?: 'expenses' | 'health' | 'medications' | 'habits';
        type?: ReadingType;
        /** The day that the dose log shows first, in days from today. */
        dayOffset?: number;
      }
    | undefined;
  Expense: InsightParams;
  Reading: InsightParams & { type: ReadingType };
  Medication: InsightParams;
  Habit: InsightParams;
  HabitCalendar: Required<InsightParams>;

  Hints: undefined;
  Hint: { id: string } | undefined;
  Generator: undefined;

  Assistant: { task: 'summarize' | 'grammar' | 'email'; noteId: string } | undefined;

  Tools: undefined;
  Scanner: undefined;
  ScanCamera: undefined;
  ScanPage: { id: string };
  ScanCrop: { id: string };
  ScanSave: undefined;
  Qr: undefined;
  Translate: undefined;

  Transfer: undefined;

  Settings: undefined;
  Protection: undefined;
  IntruderLog: undefined;
  Backup: undefined;
  Restore: undefined;
  LanguagePacks: undefined;
  Trash: undefined;
  About: undefined;
}

export type RouteName = keyof Routes;
type RouteParams = Pick<Routes, RouteName>;
type Navigation = NativeStackNavigationProp<RouteParams>;

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<RouteParams, Name>;
  navigation: Navigation;
}

export const useAppNavigation = () => useNavigation<Navigation>();

const RECORD_ROUTES = {
  file: 'Viewer',
  note: 'Note',
  contact: 'Contact',
  hint: 'Hint',
  reminder: 'Reminder',
} as const;

/** Opens whatever search has found. */
export function useOpenRecord(): (record: {
  kind: keyof typeof RECORD_ROUTES;
  id: string;
}) => void {
  const navigation = useAppNavigation();
  return ({ kind, id }) => navigation.push(RECORD_ROUTES[kind], { id });
}
