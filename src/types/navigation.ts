import type { CompositeNavigationProp } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Member } from '@core/contract/members';

export type AppRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  CodeSignIn: undefined;
  Welcome: undefined;
  Waiting: undefined;
  Join: undefined;
  Library: undefined;
  Show: { showId: string };
  ShowSummary: { showId: string };
  SongEditor: { showId: string; songId: string };
  Settings: undefined;
  Members: undefined;
  Member: { member: Member };
  Views: undefined;
  ViewEditor: { viewId: string };
  Preferences: undefined;
  Account: undefined;
};

/** The screens of an open show, which share its place and its player. */
export type ShowRoutes = {
  ShowHome: undefined;
  DrillBook: undefined;
  FieldView: undefined;
  CountFollower: undefined;
  CoordinateSheet: undefined;
  Notes: undefined;
  NoteEditor: { noteId?: string };
};

export type AppScreenProps<Name extends keyof AppRoutes> =
  NativeStackScreenProps<AppRoutes, Name>;
export type ShowScreenProps<Name extends keyof ShowRoutes> =
  NativeStackScreenProps<ShowRoutes, Name>;

export type Navigation = CompositeNavigationProp<
  NativeStackNavigationProp<ShowRoutes>,
  NativeStackNavigationProp<AppRoutes>
>;
