import { Image } from 'expo-image';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLaunched } from '../../contexts/launched';
import type { ComicFile } from '../../rules/comic';
import { inDocuments } from '../../services/paths';
import { ignore } from '../../services/tasks';
import { COVER, makeStyles, RADIUS } from '../../theme';
import { Icon } from '../ui/Icon';

type Pictured = Pick<ComicFile, 'id' | 'coverPath'>;

interface Props {
  comic: Pictured | null;
  width: number;
  /** Marks that lie over the picture. */
  children?: ReactNode;
}

export function coverBox(width: number) {
  return {
    width,
    height: Math.round(width * COVER.shape),
    borderRadius: Math.min(RADIUS.m, width / 8),
  };
}

/** If it will not load, it is rebuilt and tried once more. */
const Picture = memo(
  ({
    id,
    coverPath,
    width,
    onLoad,
  }: Pictured & { width: number; onLoad(id: string): void }) => {
    const { services, repairCover } = useLaunched();
    const { files } = services.platform;
    // Lists recycle this component, so a failure names its comic.
    const [failure, setFailure] = useState<{
      id: string;
      isRepaired: boolean;
    }>();
    const hasFailed = failure?.id === id;

    function onError() {
      setFailure({ id, isRepaired: false });
      if (!hasFailed) {
        repairCover(id).then(
          () => setFailure({ id, isRepaired: true }),
          ignore,
        );
      }
    }

    return hasFailed && !failure.isRepaired ? (
      <NoPicture width={width} />
    ) : (
      <Image
        source={{ uri: files.uri(inDocuments(files, coverPath)) }}
        recyclingKey={id}
        cachePolicy="memory"
        accessibilityLabel=""
        onLoad={() => onLoad(id)}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    );
  },
);

const NoPicture = ({ width }: { width: number }) => (
  <Icon name="book-outline" size={width * 0.35} />
);

/** A cover's picture, which lies on paper once it has loaded, as a page does. */
export function CoverImage({ comic, width, children }: Props) {
  const styles = useStyles();
  const [loadedId, setLoadedId] = useState('');
  return (
    <View
      style={[
        coverBox(width),
        styles.cover,
        loadedId === comic?.id && styles.paper,
      ]}
    >
      {comic ? (
        <Picture
          id={comic.id}
          coverPath={comic.coverPath}
          width={width}
          onLoad={setLoadedId}
        />
      ) : (
        <NoPicture width={width} />
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.backing,
    // Many first pages have white margins, which would melt into the screen.
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: palette.edge,
  },
  paper: { backgroundColor: palette.paper },
}));
