import type * as Documents from '@react-native-documents/picker';
import { UnreadableFile } from '../../rules/faults';
import { folderOf, inDocuments } from '../../services/paths';
import type { FileStore } from '../files';
import type { FilePicker, PickedFile } from '../picker';
import { pathOf } from './fileUri';
import { comicTypes } from './pickerTypes';
import type { System } from './system';

type Choice = Documents.DocumentPickerResponse;

/** `keepLocalCopy` names a new folder so on every call, and never removes it. */
const STAGING_NAME = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

function stagedPath(copy: Documents.LocalCopyResponse | undefined): string {
  if (copy?.status === 'success') {
    return pathOf(copy.localUri);
  }
  throw copy?.copyError.startsWith('No data was copied')
    ? new UnreadableFile('empty')
    : new Error(copy?.copyError);
}

export function createPicker(
  system: System,
  documents: typeof Documents,
  files: FileStore,
): FilePicker {
  async function choose(
    options: Documents.DocumentPickerOptions,
  ): Promise<Choice[]> {
    const { OPERATION_CANCELED, IN_PROGRESS } = documents.errorCodes;
    try {
      return await documents.pick({
        ...options,
        type: comicTypes(system, documents.isKnownType),
        allowMultiSelection: true,
      });
    } catch (error) {
      const code = documents.isErrorWithCode(error) && error.code;
      if (code === OPERATION_CANCELED || code === IN_PROGRESS) {
        return [];
      }
      throw error;
    }
  }

  async function stage(choices: Choice[]) {
    const [first, ...others] = choices.map(({ uri }, index) => ({
      uri,
      fileName: `${index}.tmp`,
    }));
    return first
      ? documents.keepLocalCopy({
          files: [first, ...others],
          destination: 'documentDirectory',
        })
      : [];
  }

  async function sweep() {
    for (const item of await files.list(files.documentsFolder)) {
      if (item.isFolder && STAGING_NAME.test(item.name)) {
        await files.remove(inDocuments(files, item.name));
      }
    }
  }

  /**
   * Here `keepLocalCopy` moves its source, so it must be given the system's
   * copies ("import") and never the originals ("open"). The system deletes its
   * copies within minutes, so the whole batch is taken at once.
   */
  async function pickOnIos(): Promise<PickedFile[]> {
    const choices = await choose({ mode: 'import' });
    const copies = await stage(choices);
    const held = new Set(copies.filter(copy => copy.status === 'success'));
    return choices.map(({ name, size }, index) => {
      const copy = copies[index];
      return {
        name,
        size,
        stagedBytes: copy?.status === 'success' ? size ?? 0 : 0,
        copyTo: async path => files.move(stagedPath(copy), path),
        async release() {
          if (copy?.status === 'success') {
            const path = stagedPath(copy);
            held.delete(copy);
            await files.remove(held.size > 0 ? path : folderOf(path));
          }
        },
      };
    });
  }

  /**
   * Each file is copied in its turn, after its space check. A copy that fails
   * does not say where it left its part, so releasing one sweeps.
   */
  async function pickOnAndroid(): Promise<PickedFile[]> {
    return (await choose({ mode: 'open' })).map(choice => ({
      name: choice.name,
      size: choice.size,
      stagedBytes: 0,
      async copyTo(path) {
        const [copy] = await stage([choice]);
        await files.move(stagedPath(copy), path);
      },
      release: sweep,
    }));
  }

  return { pick: system === 'ios' ? pickOnIos : pickOnAndroid, sweep };
}
