import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { useOpenShow } from '@/hooks/useOpenShow';
import { useShowSession, type OpenedShow } from '@/hooks/useShowSession';
import { CoordinateSheetScreen } from '@/screens/coordinateSheet/CoordinateSheetScreen';
import { CountFollowerScreen } from '@/screens/countFollower/CountFollowerScreen';
import { DrillBookScreen } from '@/screens/drillBook/DrillBookScreen';
import { FieldViewScreen } from '@/screens/fieldView/FieldViewScreen';
import { NoteEditorScreen } from '@/screens/notes/NoteEditorScreen';
import { NotesScreen } from '@/screens/notes/NotesScreen';
import { ShowHomeScreen } from '@/screens/showHome/ShowHomeScreen';
import { UnopenedShow } from '@/screens/showHome/UnopenedShow';
import { ShowContext } from '@/store/ShowContext';
import type { AppScreenProps, ShowRoutes } from '@/types/navigation';

import { useGo } from './useGo';

const { Navigator, Screen } = createNativeStackNavigator<ShowRoutes>();

// A swipe across these screens turns a page or moves the field, so only one from the edge goes back.
const screens = (
  <Navigator
    screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
  >
    <Screen name="ShowHome" component={ShowHomeScreen} />
    <Screen
      name="DrillBook"
      component={DrillBookScreen}
      options={{ animation: 'fade' }}
    />
    <Screen
      name="FieldView"
      component={FieldViewScreen}
      options={{ animation: 'fade' }}
    />
    <Screen name="CountFollower" component={CountFollowerScreen} />
    <Screen name="CoordinateSheet" component={CoordinateSheetScreen} />
    <Screen name="Notes" component={NotesScreen} />
    <Screen name="NoteEditor" component={NoteEditorScreen} />
  </Navigator>
);

function OpenShowScreens(opened: OpenedShow) {
  const go = useGo();
  const session = useShowSession(opened);
  const { player } = session;
  useEffect(() => go.addListener('blur', () => player.pause()), [go, player]);
  return <ShowContext value={session}>{screens}</ShowContext>;
}

export function ShowNavigator({ route }: AppScreenProps<'Show'>) {
  const { opened, ...holding } = useOpenShow(route.params.showId);
  const { file, revision } = holding;
  return file && opened ? (
    <OpenShowScreens
      show={opened.show}
      bookmark={opened.bookmark}
      title={file.title}
      outOfDate={revision !== file.revision}
    />
  ) : (
    <UnopenedShow {...holding} />
  );
}
