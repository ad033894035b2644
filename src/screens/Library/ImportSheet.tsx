import { FlashList } from '@shopify/flash-list';
import { useStore } from 'zustand';
import { Sheet, type SheetControl } from '../../components/common/Sheet';
import { Button } from '../../components/ui/Button';
import { useLaunched } from '../../contexts/launched';
import { IMPORT_ROW_HEIGHT, ImportRow } from './ImportRow';
import { batchTally, batchTitle } from './importWording';

export function ImportSheet({
  onImport,
  ...control
}: SheetControl & { onImport(): void }) {
  const jobs = useStore(useLaunched().imports, batch => batch.jobs);
  return (
    <Sheet
      {...control}
      title={batchTitle(jobs)}
      subtitle={batchTally(jobs) || 'You can close this and keep reading.'}
      listHeight={(jobs.length + 0.5) * IMPORT_ROW_HEIGHT}
      footer={<Button label="Add more files" icon="add" onPress={onImport} />}
    >
      <FlashList
        data={jobs}
        tabIndex={0}
        keyExtractor={job => job.id}
        renderItem={({ item }) => <ImportRow job={item} />}
      />
    </Sheet>
  );
}
