import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Type } from '../../components/ui/Type';
import type { ImportJob } from '../../stores/importQueue';
import { SPACE, type Tone } from '../../theme';

export const IMPORT_ROW_HEIGHT = 72;

const LOOKS: Record<
  ImportJob['state'] | 'duplicate',
  [string, IconName, Tone]
> = {
  queued: ['Queued', 'time-outline', 'softInk'],
  copying: ['Copying', 'download-outline', 'accentInk'],
  extracting: ['Extracting', 'images-outline', 'accentInk'],
  done: ['Done', 'checkmark-circle', 'success'],
  duplicate: ['Already in library', 'copy-outline', 'softInk'],
  failed: ['Failed', 'alert-circle', 'danger'],
};

export const ImportRow = memo(({ job }: { job: ImportJob }) => {
  const [words, icon, tone] =
    LOOKS[job.outcome === 'duplicate' ? job.outcome : job.state];
  const detail =
    job.outcome === 'restored'
      ? 'Its missing file is back, and your place is kept.'
      : job.cause ?? job.note;
  return (
    <View testID="import-row" accessible style={styles.row}>
      <Icon name={icon} size={26} tone={tone} />
      <View style={styles.words}>
        <Type variant="item" numberOfLines={1} ellipsizeMode="middle">
          {job.fileName}
        </Type>
        <Type variant="control" tone={job.error ? 'danger' : 'softInk'}>
          {job.error ?? words}
        </Type>
        {detail ? (
          <Type variant="detail" tone="softInk">
            {detail}
          </Type>
        ) : null}
        {(job.state === 'copying' || job.state === 'extracting') && (
          <ProgressBar fraction={job.fraction} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: IMPORT_ROW_HEIGHT,
    paddingVertical: SPACE.xs,
  },
  words: { flex: 1, gap: 3 },
});
