import { Group } from '@/components/Group';
import { Menu, MenuRow } from '@/components/Menu';
import { ScreenShell } from '@/components/ScreenShell';
import { Segmented } from '@/components/Segmented';
import { StepperRow } from '@/components/StepperRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useDefaultPerspective, useSettings } from '@/hooks/useSettings';
import { useWorkspace } from '@/store/WorkspaceContext';
import { showFailure } from '@/utils/banner';
import { SIDE_NAMES } from '@/utils/sideNames';
import {
  AUDIO_OFFSET_RANGE_MS,
  type Preferences,
} from '@core/contract/settings';

export function PreferencesScreen() {
  const { settings } = useWorkspace();
  const { preferences } = useSettings();
  const side = useDefaultPerspective();
  const change = (next: Partial<Preferences>) =>
    void settings.changePreferences(next).catch(showFailure);

  return (
    <ScreenShell title="Preferences">
      <Group label="Default perspective">
        <Segmented
          label="Default perspective"
          options={SIDE_NAMES}
          value={side}
          onChange={perspective => change({ perspective })}
        />
      </Group>
      <Group label="Coordinate wording">
        <Menu>
          <MenuRow
            title="Inside and outside"
            detail="2 steps inside 35"
            chosen={preferences.wording === 'insideOutside'}
            onPress={() => change({ wording: 'insideOutside' })}
          />
          <MenuRow
            title="From"
            detail="2 steps from 35, toward 40"
            chosen={preferences.wording === 'from'}
            onPress={() => change({ wording: 'from' })}
          />
        </Menu>
      </Group>
      <Group label="Screen">
        <Menu>
          <SwitchRow
            title="Grid lines"
            detail="A line at every step"
            on={preferences.gridLines}
            onChange={gridLines => change({ gridLines })}
          />
          <SwitchRow
            title="Keep screen awake"
            detail="While a show is open"
            on={preferences.keepAwake}
            onChange={keepAwake => change({ keepAwake })}
          />
        </Menu>
      </Group>
      <Group
        label="Music"
        hint="If the dots land before you hear the beat, as with Bluetooth speakers, increase it."
      >
        <Menu>
          <StepperRow
            title="Audio offset"
            value={preferences.audioOffsetMs}
            shown={`${preferences.audioOffsetMs} ms`}
            step={20}
            range={AUDIO_OFFSET_RANGE_MS}
            onChange={audioOffsetMs => change({ audioOffsetMs })}
          />
        </Menu>
      </Group>
    </ScreenShell>
  );
}
