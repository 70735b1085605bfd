import { FlatList, StyleSheet } from 'react-native';

import { usePlayback } from '@/hooks/usePlayback';
import { useShow } from '@/store/ShowContext';
import { size, space } from '@/theme/theme';
import { joined } from '@/utils/joined';
import { measuresText } from '@core/drill/measures';

import { Group } from '../Group';
import { usePanelStyles } from '../Panel';
import { Row } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

type Props = {
  offers: (songIndex: number, setIndex: number) => boolean;
  onPick: (songIndex: number, setIndex: number) => void;
};

const styles = StyleSheet.create({
  list: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  sets: { alignItems: 'stretch' },
  set: {
    minWidth: 62,
    maxWidth: 150,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});

/** One song's sets as buttons, with their rehearsal letters and measures. */
export function SetButtons({
  songIndex,
  offers,
  onPick,
}: Partial<Props> & Pick<Props, 'onPick'> & { songIndex: number }) {
  const panel = usePanelStyles();
  const { sets } = useShow().show.songs[songIndex];
  const current = usePlayback(playback =>
    playback.songIndex === songIndex ? playback.setIndex : -1,
  );
  return (
    <Row wrap style={styles.sets}>
      {sets.map((set, setIndex) => {
        const about = joined(set.title, measuresText(set));
        return (
          (offers?.(songIndex, setIndex) ?? true) && (
            <Tappable
              key={set.id}
              aria-label={joined(`Set ${set.number}`, about)}
              onPress={() => onPick(songIndex, setIndex)}
              style={[
                panel.panel,
                styles.set,
                setIndex === current && panel.chosen,
              ]}
            >
              <Text kind="strong">{set.number}</Text>
              {about ? (
                <Text kind="tiny" tone="muted" numberOfLines={1}>
                  {about}
                </Text>
              ) : null}
            </Tappable>
          )
        );
      })}
    </Row>
  );
}

/** The show's sets by song. */
export function SetList({ offers, onPick }: Props) {
  const songs = useShow().show.songs.filter(song =>
    song.sets.some((_, setIndex) => offers(song.index, setIndex)),
  );
  return (
    <FlatList
      data={songs}
      contentContainerStyle={styles.list}
      renderItem={({ item: song }) => (
        <Group label={song.title}>
          <SetButtons songIndex={song.index} offers={offers} onPick={onPick} />
        </Group>
      )}
    />
  );
}
