import { FlashList } from '@shopify/flash-list';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Sheet, type SheetControl } from '../../components/common/Sheet';
import { Button } from '../../components/ui/Button';
import { useLaunched } from '../../contexts/launched';
import type { ImportJob } from '../../stores/importQueue';
import { IMPORT_ROW_HEIGHT, ImportRow } from './ImportRow';
import { batchTally, batchTitle } from './importWording';

const keyOf = (job: ImportJob) => job.id;
const rowOf = ({ item }: { item: ImportJob }) => <ImportRow job={item} />;

function Jobs() {
  const jobs = useStore(useLaunched().imports, batch => batch.jobs);
  return (
    <FlashList
      data={jobs}
      tabIndex={0}
      keyExtractor={keyOf}
      renderItem={rowOf}
    />
  );
}

export function ImportSheet({
  onImport,
  ...control
}: SheetControl & { onImport(): void }) {
  const outline = useStore(
    useLaunched().imports,
    useShallow(({ jobs }) => ({
      title: batchTitle(jobs),
      subtitle: batchTally(jobs) || 'You can close this and keep reading.',
      listHeight: (jobs.length + 0.5) * IMPORT_ROW_HEIGHT,
    })),
  );
  return (
    <Sheet
      {...control}
      {...outline}
      footer={<Button label="Add more files" icon="add" onPress={onImport} />}
    >
      <Jobs />
    </Sheet>
  );
}
