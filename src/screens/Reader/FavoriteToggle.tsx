import { RoundButton } from '../../components/ui/Button';
import { useMarking } from '../../hooks/useMarking';

interface Props {
  comicId: string;
  isFavorite: boolean;
  kind: 'overArt' | 'edged';
}

export function FavoriteToggle({ comicId, isFavorite, kind }: Props) {
  const mark = useMarking();
  return (
    <RoundButton
      label={isFavorite ? 'Remove favorite' : 'Favorite'}
      icon={isFavorite ? 'heart' : 'heart-outline'}
      tone={isFavorite ? 'heart' : undefined}
      kind={kind}
      onPress={() => mark([comicId], isFavorite ? 'unfavorite' : 'favorite')}
    />
  );
}
