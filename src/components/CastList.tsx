import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { space } from '@/theme/theme';
import { searchCast } from '@core/drill/labels';

import { ActionButton } from './ActionButton';
import { Group } from './Group';
import { LabeledInput } from './LabeledInput';
import { Row, Stack } from './Stack';
import { Text } from './Text';

type Props<Entry> = {
  cast: Entry[];
  chosenLabel?: string | null;
  onPick: (entry: Entry) => void;
  /** Offers more to do with what was typed. */
  renderExtra?: (typed: string) => ReactNode;
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  label: { minWidth: 62, flexShrink: 1, paddingHorizontal: space.md },
});

/** Labels by section, with a search. */
export function CastList<Entry extends { label: string; section: string }>({
  cast,
  chosenLabel,
  onPick,
  renderExtra,
}: Props<Entry>) {
  const [typed, setTyped] = useState('');
  const sections = useMemo(() => searchCast(cast, typed), [cast, typed]);
  return (
    <>
      <Stack style={styles.search}>
        <LabeledInput
          label="Search by label or section"
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={80}
        />
        {renderExtra?.(typed)}
      </Stack>
      <FlatList
        data={sections}
        keyExtractor={({ section }) => section}
        initialNumToRender={6}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text tone="muted">
            {cast.length > 0
              ? 'No label or section matches that.'
              : 'There is no drill to pick from yet. Type the label.'}
          </Text>
        }
        renderItem={({ item }) => (
          <Group label={item.section}>
            <Row wrap>
              {item.entries.map(entry => (
                <ActionButton
                  key={entry.label}
                  label={entry.label}
                  role="radio"
                  aria-checked={entry.label === chosenLabel}
                  look={entry.label === chosenLabel ? 'main' : 'plain'}
                  onPress={() => onPick(entry)}
                  style={styles.label}
                />
              ))}
            </Row>
          </Group>
        )}
      />
    </>
  );
}
