import { PdfPageImage } from '@dariyd/react-native-pdf-page-image';
import * as fs from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as documents from '@react-native-documents/picker';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { uuid } from 'expo-modules-core';
import { Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import Pdf from 'react-native-pdf';
import { createHash } from 'react-native-quick-crypto';
import * as zip from 'react-native-zip-archive';
import type { PlatformServices, Sha256 } from '..';
import type { Rar } from '../../../modules/rar/src/Rar.nitro';
import { createFileStore } from './files';
import { createImageCutter } from './images';
import { createPdfRenderer } from './pdf';
import { createPdfPage } from './PdfPage';
import { createPicker } from './picker';
import { createRarReader } from './rar';
import { createDatabaseOpener } from './sql';
import { createZipReader } from './zip';

async function createSha256(): Promise<Sha256> {
  const hash = createHash('sha256');
  return {
    update: bytes => hash.update(bytes),
    digest: () => hash.digest('hex'),
  };
}

/** The only place that imports the native libraries. Adapters are handed them. */
export function createDevicePlatform(): PlatformServices {
  const system = Platform.OS === 'ios' ? 'ios' : 'android';
  const files = createFileStore(fs, { File, FileMode });
  return {
    openDatabase: createDatabaseOpener(NitroSQLite, fs),
    keyValues: AsyncStorage,
    files,
    picker: createPicker(system, documents, files),
    createSha256,
    archives: {
      cbz: createZipReader(system, zip, fs, files),
      cbr: createRarReader(NitroModules.createHybridObject<Rar>('Rar')),
    },
    pdf: createPdfRenderer(PdfPageImage, files),
    PdfPage: createPdfPage(system, Pdf),
    images: createImageCutter({ ImageManipulator, SaveFormat }, files),
    setKeepAwake: on => (on ? activateKeepAwake() : deactivateKeepAwake()),
    now: () => Date.now(),
    newId: () => uuid.v4(),
  };
}
