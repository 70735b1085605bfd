import type { TagProps } from '@/components/Tag';
import type { Holding } from '@/services/drill/drillCache';
import type { DrillFile } from '@core/contract/drillFiles';

/** Where a show stands, on the server and then on this phone. */
export function badgeOf(
  file: DrillFile,
  { copy, progress, problem }: Holding,
): TagProps {
  if (file.status === 'failed') {
    return { label: 'Failed', tone: 'danger', glyph: 'warning' };
  }
  if (file.status === 'uploading') {
    return { label: 'Upload unfinished', tone: 'warning', glyph: 'upload' };
  }
  if (progress !== undefined) {
    return {
      label: `Downloading ${Math.floor(progress * 100)}%`,
      tone: 'ink',
      glyph: 'download',
    };
  }
  if (!copy) {
    return {
      label: 'Not downloaded',
      tone: problem ? 'danger' : 'ink',
      glyph: 'download',
    };
  }
  if (copy.revision !== file.revision) {
    return { label: 'Out of date', tone: 'warning', glyph: 'warning' };
  }
  return copy.whole
    ? { label: 'Ready offline', glyph: 'check' }
    : {
        label: 'Music or pictures still to come',
        tone: 'warning',
        glyph: 'download',
      };
}
