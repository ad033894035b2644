import { useCallback } from 'react';
import { Screen } from '../../components/common/Screen';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { StackScreenProps } from '../../navigations/routes';
import type { Database } from '../../services/database/database';
import { readInfo } from '../../services/comicInfoForm';
import { InfoForm } from './InfoForm';

export function ComicInfoScreen({ route }: StackScreenProps<'ComicInfo'>) {
  const { comicId } = route.params;
  const info = useLiveQuery(
    useCallback((db: Database) => readInfo(db, comicId), [comicId]),
  );
  return <Screen>{info && <InfoForm {...info} />}</Screen>;
}
