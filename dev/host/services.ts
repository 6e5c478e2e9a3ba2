import { join } from 'node:path';
import { createBundledAssets } from '../stand-ins/node/assets';
import { nodeFiles } from '../stand-ins/node/files';
import { fileKeyStore } from '../stand-ins/node/key-store';
import { nodeSockets } from '../stand-ins/node/sockets';
import { nodeSql } from '../stand-ins/node/sql';

/** The ports that need a real disk or real sockets, over one data folder. */
export function nodePorts(dataFolder: string) {
  const appFolder = join(dataFolder, 'app');
  return {
    assets: createBundledAssets(),
    files: nodeFiles(appFolder),
    keyStore: fileKeyStore(join(dataFolder, 'key-store')),
    sockets: nodeSockets,
    sql: nodeSql(appFolder),
  };
}
