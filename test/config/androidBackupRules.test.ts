import {cp, mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {XML} from 'expo/config-plugins';
import withAndroidBackupRules from '@/plugins/withAndroidBackupRules/withAndroidBackupRules';

// Any include rule would omit every other file, such as the SQLite database and AsyncStorage.
const EXPECTED_RULES = {exclude: [{$: {domain: 'sharedpref', path: 'SecureStore.xml'}}]};

let projectRoot;

function readGeneratedXml(fileName) {
  return XML.readXMLAsync({path: join(projectRoot, 'android/app/src/main/res/xml', fileName)});
}

beforeAll(async () => {
  projectRoot = await mkdtemp(join(tmpdir(), 'nanmai-'));
  await mkdir(join(projectRoot, 'android'));
  await cp(join(__dirname, '../../plugins'), join(projectRoot, 'plugins'), {recursive: true});
  const config = withAndroidBackupRules({name: 'Nanmai', slug: 'nanmai'});
  await config.mods.android.dangerous({...config, modRequest: {projectRoot}});
});

afterAll(() => rm(projectRoot, {recursive: true}));

test('excludes only the secure store from backup on Android 11 and earlier', async () => {
  expect(await readGeneratedXml('backup_rules.xml')).toEqual({'full-backup-content': EXPECTED_RULES});
});

test('excludes only the secure store from backup and device transfer on Android 12 and later', async () => {
  expect(await readGeneratedXml('data_extraction_rules.xml')).toEqual({
    'data-extraction-rules': {'cloud-backup': [EXPECTED_RULES], 'device-transfer': [EXPECTED_RULES]},
  });
});
