import { memo } from 'react';

import { usePlayback } from '@/hooks/usePlayback';
import { useShow } from '@/store/ShowContext';
import { setSpanText } from '@/utils/setSpan';

import { Notice } from '../Notice';
import { StatusMessage } from '../StatusMessage';

/** What is amiss with the open show, if anything. */
export const ShowNotices = memo(() => {
  const { show, outOfDate } = useShow();
  const musicFailed = usePlayback(playback => playback.musicFailed);
  const musicAbsent = usePlayback(({ songIndex }) => {
    const { audioPath } = show.songs[songIndex];
    return audioPath !== null && !show.mediaUris[audioPath];
  });
  const looped = usePlayback(
    ({ songIndex, loop }) =>
      loop &&
      setSpanText(
        show.songs[songIndex].sets.slice(loop.firstSet, loop.lastSet + 1),
      ),
  );
  return (
    <>
      <Notice
        tone="accent"
        glyph="loop"
        text={looped && `Looping: ${looped}`}
      />
      {outOfDate && (
        <Notice
          tone="warning"
          text="This copy is out of date. The new one opens once it has downloaded."
        />
      )}
      {musicFailed && (
        <Notice
          tone="warning"
          glyph="music"
          text="The music won't play. The drill runs without it."
        />
      )}
      {musicAbsent && (
        <Notice
          tone="warning"
          glyph="music"
          text="The music hasn't downloaded yet. The drill runs without it."
        />
      )}
    </>
  );
});

/** Why there is no performer to show in this song. */
export function useAbsenceText(): string {
  const { label, pick } = useShow();
  if (label === null) {
    return 'Ask your director to link your spot.';
  }
  return `${label} isn't in this song. ${pick ? 'Pick another performer.' : 'Ask your director.'}`;
}

export const NoPerformer = () => (
  <StatusMessage glyph="link" message={useAbsenceText()} />
);
