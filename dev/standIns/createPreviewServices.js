import {toState} from '~redux/persistence/dataSet';
import {replaceStoredState} from '~redux/persistence/storedState';
import storageService from '~services/storageService';
import addStorageFaults from '../../test/fakes/addStorageFaults';
import createMemoryStorage from '../../test/fakes/createMemoryStorage';
import {getOption} from '../options';
import {logOutput} from '../outputLog';
import createSampleDataSet from '../sampleData/createSampleDataSet';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import browserFiles from './browserFiles';
import createSmsStandIn from './createSmsStandIn';

const createStorage = async dataSetName => {
  if (dataSetName === '') {
    // AsyncStorage's own browser build keeps the data in IndexedDB.
    return storageService;
  }
  const storage = createMemoryStorage();
  if (dataSetName !== 'empty') {
    const dataSet = createSampleDataSet(
      dataSetName,
      Number(getOption('seed') ?? 1),
    );
    await replaceStoredState(storage, toState(dataSet));
  }
  return storage;
};

const getStorageFaults = () => ({
  failReads: getOption('storage') === 'failReads',
  failWrites: getOption('storage') === 'failWrites',
});

const createLinkStandIn = title => async text => {
  logOutput({title, text});
  return 'opened';
};

const createPreviewServices = async () => ({
  storage: addStorageFaults(
    await createStorage(getOption('dataset')),
    getStorageFaults,
  ),
  sms: createSmsStandIn({
    getResult: () => getOption('sms'),
    onCompose: ({phone, body}) =>
      logOutput({title: `Text to ${phone}`, text: body}),
  }),
  clipboard: {copyText: text => logOutput({title: 'Copied', text})},
  files: browserFiles,
  links: {
    openDialer: createLinkStandIn('Call'),
    openDirections: createLinkStandIn('Directions'),
    shareText: createLinkStandIn('Shared'),
  },
  splash: {hideSplash: () => {}},
  DateTimePicker: BrowserDateTimePicker,
});

export default createPreviewServices;
