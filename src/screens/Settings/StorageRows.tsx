import { showToast, toastFailure } from '../../components/common/Toasts';
import { Row } from '../../components/ui/Row';
import { Type } from '../../components/ui/Type';
import { useLaunched } from '../../contexts/launched';
import { useLiveQuery, useReloadableQuery } from '../../hooks/useLiveQuery';
import { formatBytes, plural } from '../../rules/text';
import { measureLibrary } from '../../services/database/comics';

const sizeOf = (bytes?: number) =>
  bytes !== undefined && <Type variant="item">{formatBytes(bytes)}</Type>;

export function StorageRows() {
  const { pageCache } = useLaunched().services;
  const library = useLiveQuery(measureLibrary);
  const [cacheBytes, measureCache] = useReloadableQuery(pageCache.size);

  const clear = () =>
    pageCache
      .clear()
      .then(
        freed =>
          showToast(
            freed > 0
              ? `Freed ${formatBytes(freed)}`
              : 'The cache is already empty',
          ),
        toastFailure('Could not clear the cache'),
      )
      .then(measureCache);

  return (
    <>
      <Row
        testID="storage-used"
        icon="server-outline"
        label="Storage used"
        subtitle={
          library &&
          `${plural(library.count, 'comic')}, ${plural(library.bytes, 'byte')}`
        }
        trailing={sizeOf(library?.bytes)}
      />
      <Row
        testID="cache-used"
        icon="images-outline"
        label="Cache"
        subtitle="Pages and bookmark thumbnails, made again when needed"
        trailing={sizeOf(cacheBytes)}
      />
      <Row
        icon="trash-outline"
        label="Clear thumbnail cache"
        isDestructive
        onPress={clear}
      />
    </>
  );
}
