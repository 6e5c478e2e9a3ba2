import { useNavigation, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** Every screen of the unlocked app, with its parameters: ids and choices, never content. */
export interface Routes {
  Home: undefined;
  Settings: undefined;
  Trash: undefined;
  About: undefined;
  Vault: { folderId: string } | undefined;
  VaultCamera: { folderId: string | null };
  Viewer: { id: string };
  Note: { id: string };
  Assistant: { task: 'summarize' | 'grammar' | 'email'; noteId: string } | undefined;
  Contact: { id: string };
  Hint: { id: string } | undefined;
  Reminder: { id: string } | undefined;
}

export type RouteName = keyof Routes;
export type RouteParams = Pick<Routes, RouteName>;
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
