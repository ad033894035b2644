import type { isKnownType } from '@react-native-documents/picker';
import { FORMATS } from '../../rules/comic';
import type { System } from './system';

const DECLARED: Record<System, string[]> = {
  // Info.plist declares the last two.
  ios: ['com.adobe.pdf', 'cx.c3.cbz-archive', 'cx.c3.cbr-archive'],
  // Each provider of documents has its own idea of a comic's type, or none.
  android: [
    'pdf',
    'vnd.comicbook+zip',
    'comicbook+zip',
    'x-cbz',
    'zip',
    'x-zip-compressed',
    'vnd.comicbook-rar',
    'x-cbr',
    'vnd.rar',
    'x-rar-compressed',
    'x-rar',
    'rar',
    'octet-stream',
  ].map(subtype => `application/${subtype}`),
};

/**
 * The narrowest types that leave every comic selectable. Another app may own
 * an extension under a name of its own, so the system is asked each time.
 */
export function comicTypes(
  system: System,
  lookUp: typeof isKnownType,
): string[] {
  const current = FORMATS.flatMap(value => {
    const { UTType, mimeType } = lookUp({ kind: 'extension', value });
    return system === 'ios' ? UTType ?? 'public.data' : mimeType ?? [];
  });
  return [...new Set([...DECLARED[system], ...current])];
}
