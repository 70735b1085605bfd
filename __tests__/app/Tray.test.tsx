import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { Tray } from '@/components/Tray';

jest.useFakeTimers();

const { Navigator, Screen } = createNativeStackNavigator();
const navigation = createNavigationContainerRef<{ Next: undefined }>();

const trayOf = (title: string) => (
  <Tray key={title} title={title} onClose={() => {}}>
    {null}
  </Tray>
);

const withTrays = (...titles: string[]) => (
  <NavigationContainer ref={navigation}>
    <Navigator>
      <Screen name="First">{() => titles.map(trayOf)}</Screen>
      <Screen name="Next">{() => trayOf('On the next screen')}</Screen>
    </Navigator>
  </NavigationContainer>
);

const presented = () =>
  screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);

const fade = () => act(() => jest.advanceTimersByTime(1000));

beforeEach(() => jest.runOnlyPendingTimers());

it('holds a tray back until the one before it has closed and faded', () => {
  render(withTrays('Rename'));
  screen.rerender(withTrays('Rename', 'Rewrite'));
  expect(presented()).toEqual(['Rename']);

  screen.rerender(withTrays('Rewrite'));
  expect(presented()).toEqual([]);
  fade();
  expect(presented()).toEqual(['Rewrite']);
});

it('puts a tray away while its screen is covered', () => {
  render(withTrays('Delete'));
  act(() => navigation.navigate('Next'));
  fade();
  expect(presented()).toEqual(['On the next screen']);

  act(() => navigation.goBack());
  fade();
  expect(presented()).toEqual(['Delete']);
});
