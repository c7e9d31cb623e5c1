import {
  copyFile,
  DocumentDirectoryPath,
  mkdir,
  readdir,
} from '@dr.pogodin/react-native-fs';
import type { KeptFiles } from '../capabilities';
import { pathOf, removePath, uriOf } from './paths';

const FOLDER = `${DocumentDirectoryPath}/outbox`;

const makeFolder = () => mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });

export const keptFiles: KeptFiles = {
  async keep(id, uri) {
    await makeFolder();
    await copyFile(pathOf(uri), `${FOLDER}/${id}`);
  },
  locate: async id => uriOf(`${FOLDER}/${id}`),
  async list() {
    await makeFolder();
    return readdir(FOLDER);
  },
  remove: id => removePath(`${FOLDER}/${id}`),
};
