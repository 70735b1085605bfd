import { memo, useState, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useSettings } from '@/hooks/useSettings';
import { useShow } from '@/store/ShowContext';

import { RoundButton } from '../ActionButton';
import { TitleBar, useShellStyles } from '../ScreenShell';
import { Stack } from '../Stack';
import { TextScale } from '../Text';

import { Transport, ViewToggle } from './controls';
import {
  DrillFrame,
  useDrillLayout,
  type DrillScreenName,
} from './DrillLayout';
import { DrillTray, type TrayName } from './DrillTray';
import type { FieldActions } from './MoreMenu';
import { NotesButton, PerformerButton } from './titleButtons';

const Controls = memo(
  ({
    name,
    openTray,
  }: {
    name: DrillScreenName;
    openTray: (tray: TrayName) => void;
  }) => {
    const { flip } = useShow();
    const { hand, compact } = useDrillLayout(name);
    const counts = name === 'CountFollower';
    const more = (
      <RoundButton label="More" glyph="more" onPress={() => openTray('more')} />
    );
    const toggle = !counts && <ViewToggle current={name} compact={compact} />;
    const transport = (
      <Transport by={counts ? 'count' : 'set'} wide={counts && !hand} />
    );
    return hand ? (
      <>
        {more}
        <RoundButton label="Flip the field" glyph="flip" onPress={flip} />
        {toggle}
        {transport}
      </>
    ) : (
      <>
        {transport}
        {toggle && <Stack fill />}
        {toggle}
        {more}
      </>
    );
  },
);

type Props = {
  name: DrillScreenName;
  title: string;
  subtitle: string;
  /** A `DrillBody`, or several of which one shows. */
  children: ReactNode;
  fieldActions: FieldActions;
};

/** The frame of every screen with a field: its title, its controls and its trays. */
export function DrillScreen({
  name,
  title,
  subtitle,
  children,
  fieldActions,
}: Props) {
  const { ground } = useShellStyles();
  const { view } = useSettings();
  const [tray, setTray] = useState<TrayName | null>(null);
  return (
    <SafeAreaView style={ground}>
      <TextScale value={view.fontScale}>
        <DrillFrame
          name={name}
          head={
            <TitleBar
              title={title}
              subtitle={subtitle}
              actions={
                <>
                  {name === 'DrillBook' && <NotesButton />}
                  <PerformerButton openTray={setTray} />
                </>
              }
            />
          }

          controls={<Controls name={name} openTray={setTray} />}
        >
          {children}
        </DrillFrame>
      </TextScale>
      {tray && (
        <DrillTray name={tray} onChange={setTray} fieldActions={fieldActions} />
      )}
    </SafeAreaView>
  );
}
