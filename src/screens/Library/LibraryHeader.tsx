import { memo } from 'react';
import { useStore } from 'zustand';
import { Header } from '../../components/common/Header';
import { ToolButton } from '../../components/ui/Button';
import { useLaunched } from '../../contexts/launched';
import { batchTitle } from './importWording';

interface Props {
  canSelect: boolean;
  onImport(): void;
  onShowImports(): void;
}

export const LibraryHeader = memo(
  ({ canSelect, onImport, onShowImports }: Props) => {
    const { imports, library } = useLaunched();
    const batch = useStore(imports, ({ jobs, isReviewed }) =>
      isReviewed ? null : batchTitle(jobs),
    );
    const hasFailure = useStore(imports, ({ jobs }) =>
      jobs.some(job => job.state === 'failed'),
    );
    return (
      <Header title="Library">
        {batch !== null && (
          <ToolButton
            label={batch}
            icon={hasFailure ? 'alert-circle-outline' : 'download-outline'}
            kind={hasFailure ? 'danger' : 'edged'}
            onPress={onShowImports}
          />
        )}
        {canSelect && (
          <ToolButton
            label="Select"
            icon="checkmark-circle-outline"
            onPress={() => library.select([])}
          />
        )}
        <ToolButton
          testID="import-button"
          label="Import"
          icon="add"
          kind="accent"
          onPress={onImport}
        />
      </Header>
    );
  },
);
