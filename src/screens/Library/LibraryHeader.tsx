import { useStore } from 'zustand';
import { Header } from '../../components/common/Header';
import { Button, RoundButton } from '../../components/ui/Button';
import { useLaunched } from '../../contexts/launched';
import { useContentFrame } from '../../hooks/useContentFrame';
import { batchTitle } from './importWording';

interface Props {
  canSelect: boolean;
  onImport(): void;
  onShowImports(): void;
}

export function LibraryHeader({ canSelect, onImport, onShowImports }: Props) {
  const { imports, library } = useLaunched();
  const batch = useStore(imports, ({ jobs, isReviewed }) =>
    isReviewed ? null : batchTitle(jobs),
  );
  const Action = useContentFrame().isNarrow ? RoundButton : Button;
  return (
    <Header title="Library">
      {batch !== null && (
        <Action label={batch} icon="download-outline" onPress={onShowImports} />
      )}
      {canSelect && (
        <Action
          label="Select"
          icon="checkmark-circle-outline"
          onPress={() => library.select([])}
        />
      )}
      <Action
        testID="import-button"
        label="Import"
        icon="add"
        kind="accent"
        onPress={onImport}
      />
    </Header>
  );
}
