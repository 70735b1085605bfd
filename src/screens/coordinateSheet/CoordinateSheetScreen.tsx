import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { RoundButton } from '@/components/ActionButton';
import { DrillTray, type TrayName } from '@/components/drill/DrillTray';
import { NoPerformer, ShowNotices } from '@/components/drill/ShowNotices';
import { PerformerButton } from '@/components/drill/titleButtons';
import { ScreenShell, useShellStyles } from '@/components/ScreenShell';
import { Segmented } from '@/components/Segmented';
import { Row, Stack } from '@/components/Stack';
import { TextScale } from '@/components/Text';
import { SHEET_MODES, useCoordinateSheet } from '@/hooks/useCoordinateSheet';
import { useScrolledTo } from '@/hooks/useScrolledTo';
import { useSettings } from '@/hooks/useSettings';
import { coordinateOf } from '@core/drill/coordinates';

import { countEntry, setEntry } from './rows';
import { SheetRow } from './SheetRow';

const styles = StyleSheet.create({
  mirrored: { flexDirection: 'row-reverse' },
});

export function CoordinateSheetScreen() {
  const { list } = useShellStyles();
  const { view, preferences } = useSettings();
  const sheet = useCoordinateSheet();
  const [tray, setTray] = useState<TrayName | null>(null);
  const { song, set, page, mode } = sheet;
  const unit = mode === 'sets' ? 'song' : 'set';
  const listKey = mode === 'sets' ? song.id : set.id;
  const scrolled = useScrolledTo<number>(
    listKey,
    sheet.rows.indexOf(sheet.currentRow),
  );

  return (
    <ScreenShell
      title="Coordinate Sheet"
      subtitle={
        mode === 'sets' ? song.title : `Set ${set.number} · ${song.title}`
      }
      actions={<PerformerButton openTray={setTray} />}
      pinned={<ShowNotices />}
      scrolls={false}
      footer={
        <Row style={view.layout === 'oneLeft' && styles.mirrored}>
          <Stack fill>
            <Segmented
              label="Rows"
              options={SHEET_MODES}
              value={mode}
              onChange={sheet.setMode}
            />
          </Stack>
          <Row gap="xs">
            <RoundButton
              label={`Previous ${unit}`}
              glyph="back"
              disabled={!sheet.goBefore}
              onPress={sheet.goBefore}
            />
            <RoundButton
              label={`Next ${unit}`}
              glyph="forward"
              disabled={!sheet.goAfter}
              onPress={sheet.goAfter}
            />
          </Row>
        </Row>
      }
    >
      <TextScale value={view.fontScale}>
        {page ? (
          <FlatList
            key={listKey}
            {...scrolled}
            data={sheet.rows}
            keyExtractor={String}
            contentContainerStyle={list}
            renderItem={({ item: row }) => {
              const entry =
                mode === 'sets'
                  ? setEntry(song, page.performer, row, preferences.wording)
                  : countEntry(page.move, row);
              return (
                <SheetRow
                  entry={entry}
                  coordinate={coordinateOf(
                    song.surface,
                    entry.spot,
                    preferences.wording,
                  )}
                  current={row === sheet.currentRow}
                  onPress={() => sheet.openRow(row)}
                />
              );
            }}
          />
        ) : (
          <NoPerformer />
        )}
      </TextScale>
      {tray && <DrillTray name={tray} onChange={setTray} />}
    </ScreenShell>
  );
}
