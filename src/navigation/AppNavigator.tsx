import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';

import { useObserved } from '@/hooks/useObserved';
import { useSyncSchedule } from '@/hooks/useSyncSchedule';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { CodeSignInScreen } from '@/screens/entrance/CodeSignInScreen';
import { JoinScreen } from '@/screens/entrance/JoinScreen';
import { SignInScreen } from '@/screens/entrance/SignInScreen';
import { SignUpScreen } from '@/screens/entrance/SignUpScreen';
import { WaitingScreen } from '@/screens/entrance/WaitingScreen';
import { WelcomeScreen } from '@/screens/entrance/WelcomeScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { MemberScreen } from '@/screens/members/MemberScreen';
import { MembersScreen } from '@/screens/members/MembersScreen';
import { PreferencesScreen } from '@/screens/settings/PreferencesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ViewEditorScreen } from '@/screens/settings/ViewEditorScreen';
import { ViewsScreen } from '@/screens/settings/ViewsScreen';
import { ShowSummaryScreen } from '@/screens/showEditor/ShowSummaryScreen';
import { SongEditorScreen } from '@/screens/showEditor/SongEditorScreen';
import { useApp } from '@/store/AppContext';
import { useStanding, WorkspaceContext } from '@/store/WorkspaceContext';
import { SchemeContext, useColors } from '@/theme/useColors';
import type { AppRoutes } from '@/types/navigation';
import { can } from '@core/contract/members';

import { ShowNavigator } from './ShowNavigator';

const { Navigator, Screen } = createNativeStackNavigator<AppRoutes>();
const OWN_TITLES = { headerShown: false };

const SignedOutScreens = () => (
  <Navigator screenOptions={OWN_TITLES}>
    <Screen name="SignIn" component={SignInScreen} />
    <Screen name="SignUp" component={SignUpScreen} />
    <Screen name="CodeSignIn" component={CodeSignInScreen} />
  </Navigator>
);

/** A screen exists only for the roles that may use it, so a change of role closes it at once. */
function SignedInScreens() {
  useSyncSchedule();
  const { member } = useStanding();
  const role = member?.role;
  const stage = can(role, 'readDrill') ? 'admitted' : (role ?? 'alone');
  return (
    <Navigator screenOptions={OWN_TITLES}>
      {stage === 'alone' && <Screen name="Welcome" component={WelcomeScreen} />}
      {stage === 'pending' && (
        <Screen name="Waiting" component={WaitingScreen} />
      )}
      {stage === 'admitted' && (
        <>
          <Screen name="Library" component={LibraryScreen} />
          <Screen
            name="Show"
            component={ShowNavigator}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Screen name="Settings" component={SettingsScreen} />
          <Screen name="Views" component={ViewsScreen} />
          <Screen name="ViewEditor" component={ViewEditorScreen} />
          <Screen name="Preferences" component={PreferencesScreen} />
        </>
      )}
      {can(role, 'manageDrill') && (
        <>
          <Screen name="ShowSummary" component={ShowSummaryScreen} />
          <Screen name="SongEditor" component={SongEditorScreen} />
        </>
      )}
      {can(role, 'manageMembers') && (
        <>
          <Screen name="Members" component={MembersScreen} />
          <Screen name="Member" component={MemberScreen} />
        </>
      )}
      <Screen
        name="Account"
        component={AccountScreen}
        navigationKey={`${stage} ${member?.ensembleId}`}
      />
      <Screen
        name="Join"
        component={JoinScreen}
        navigationKey={`${stage} ${member?.ensembleId}`}
      />
    </Navigator>
  );
}

export function AppNavigator() {
  const account = useObserved(useApp().account.state);
  const { ground } = useColors();
  const base = useContext(SchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  if (account.status === 'starting') {
    return null;
  }
  return (
    <NavigationContainer
      key={account.status}
      theme={{ ...base, colors: { ...base.colors, background: ground } }}
      documentTitle={{ enabled: false }}
    >
      {account.status === 'signedIn' ? (
        <WorkspaceContext value={account.workspace}>
          <SignedInScreens />
        </WorkspaceContext>
      ) : (
        <SignedOutScreens />
      )}
    </NavigationContainer>
  );
}
