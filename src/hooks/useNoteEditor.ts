import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useGo } from '@/navigation/useGo';
import {
  PermissionRefusedError,
  type PhotoSource,
} from '@/services/device/device';
import type { DraftPhoto } from '@/services/notes/notebook';
import { useApp } from '@/store/AppContext';
import { useShow } from '@/store/ShowContext';
import { useWorkspace } from '@/store/WorkspaceContext';
import { showFailure } from '@/utils/banner';
import { LIMITS } from '@core/contract/limits';

import { useCurrentSet } from './usePlayback';
import { useTask } from './useTask';

/** A note while it is written. Leaving with changes asks first. */
export function useNoteEditor(noteId: string | undefined) {
  const go = useGo();
  const { device } = useApp();
  const { notes } = useWorkspace();
  const { show } = useShow();
  const { song, set } = useCurrentSet();
  const [first] = useState(() => {
    const note = notes.entryOf(noteId)?.note;
    return {
      songId: song.id,
      setId: note?.setId ?? set.id,
      text: note?.text ?? '',
      photos: note?.photos.map((path): DraftPhoto => ({ path })) ?? [],
      strokes: note?.diagram?.strokes ?? [],
    };
  });
  const [text, setText] = useState(first.text);
  const [photos, setPhotos] = useState(first.photos);
  const [strokes, setStrokes] = useState(first.strokes);
  const [refused, setRefused] = useState<PhotoSource | null>(null);
  const [step, setStep] = useState<
    'writing' | 'drawing' | 'discarding' | 'deleting' | 'done'
  >('writing');

  const changed =
    text !== first.text || photos !== first.photos || strokes !== first.strokes;
  usePreventRemove(step === 'drawing' || (changed && step !== 'done'), () =>
    setStep(step === 'drawing' ? 'writing' : 'discarding'),
  );
  useEffect(() => {
    if (step === 'done') {
      go.goBack();
    }
  }, [step, go]);

  const adding = useTask(async (source: PhotoSource) => {
    setRefused(null);
    try {
      const picked = await device.pickers.pickPhotos(
        source,
        LIMITS.photosPerNote - photos.length,
      );
      if (picked.length > 0) {
        setPhotos([...photos, ...picked].slice(0, LIMITS.photosPerNote));
      }
    } catch (error) {
      if (!(error instanceof PermissionRefusedError)) {
        throw error;
      }
      setRefused(source);
    }
  });

  const empty = !text.trim() && photos.length === 0 && strokes.length === 0;
  // If staff remove the song meanwhile, the note is kept on the set that the editor now shows.
  const songRemains = show.songs.some(each => each.id === first.songId);
  const store = () =>
    notes.save({
      id: songRemains ? noteId : undefined,
      drillFileId: show.id,
      setId: songRemains ? first.setId : set.id,
      text: text.trim(),
      photos,
      diagram: strokes.length > 0 ? { strokes } : null,
    });
  const saving = useTask(() => store().then(() => setStep('done')));

  // A sign-out or a change of role can close the editor without asking.
  const rescue = useEffectEvent(() => {
    if (changed && !empty && step !== 'done' && !saving.busy) {
      store().catch(showFailure);
    }
  });
  useEffect(() => () => rescue(), []);

  return {
    set,
    text,
    setText,
    photos,
    addPhotos: adding.run,
    canAddPhotos: photos.length < LIMITS.photosPerNote && !adding.busy,
    removePhoto: (index: number) =>
      setPhotos(photos.filter((_, each) => each !== index)),
    refused,
    openSettings: device.openSettings,
    strokes,
    setStrokes,
    step,
    goTo: (next: typeof step) => setStep(now => (now === 'done' ? now : next)),
    empty,
    saving,
    problem: saving.problem ?? adding.problem,
    remove: async () => {
      if (noteId) {
        await notes.remove(noteId);
      }
      setStep('done');
    },
  };
}
