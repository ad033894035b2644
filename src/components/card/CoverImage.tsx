import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLaunched } from '../../contexts/launched';
import type { ComicFile } from '../../rules/comic';
import { inDocuments } from '../../services/paths';
import { ignore } from '../../services/tasks';
import { COVER, makeStyles, RADIUS } from '../../theme';
import { Icon } from '../ui/Icon';

interface Props {
  comic: Pick<ComicFile, 'id' | 'coverPath'> | null;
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

/** A cover's picture. If it will not load, it is rebuilt and tried once more. */
export function CoverImage({ comic, width, children }: Props) {
  const styles = useStyles();
  const { services, repairCover } = useLaunched();
  const { files } = services.platform;
  // Lists recycle this component, so a failure names its comic.
  const [failure, setFailure] = useState<{ id: string; isRepaired: boolean }>();
  const hasFailed = failure !== undefined && failure.id === comic?.id;

  function onError(id: string) {
    setFailure({ id, isRepaired: false });
    if (!hasFailed) {
      repairCover(id).then(() => setFailure({ id, isRepaired: true }), ignore);
    }
  }

  return (
    <View style={[styles.cover, coverBox(width)]}>
      {comic && (!hasFailed || failure.isRepaired) ? (
        <Image
          source={{ uri: files.uri(inDocuments(files, comic.coverPath)) }}
          recyclingKey={comic.id}
          cachePolicy="memory"
          accessibilityLabel=""
          onError={() => onError(comic.id)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="book-outline" size={width * 0.35} />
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
}));
