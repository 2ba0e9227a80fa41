import {test} from '../support/fixtures';
import {restartApp, type Step, waitForText} from '../support/steps';

function restartWithScript(script: () => void): Step {
  return [({page}) => page.addInitScript(script), restartApp()];
}

function storeNewerFormatVersion() {
  const request = indexedDB.open('keyval-store');
  request.onsuccess = () =>
    request.result
      .transaction('keyval', 'readwrite')
      .objectStore('keyval')
      .put('99', 'formatVersion');
}

function failStorageReads() {
  IDBObjectStore.prototype.get = () => {
    throw new Error('Simulated storage failure');
  };
}

function stallSecureStorage() {
  Object.assign(Storage.prototype, {
    getItem: (key: string) => (key === 'secret' ? new Promise(() => {}) : null),
  });
}

test('slow and unreadable storage', async ({captureScenes}) => {
  await captureScenes({
    loading: [
      restartWithScript(stallSecureStorage),
      waitForText('Opening your store'),
    ],
    unreadable: [
      restartWithScript(failStorageReads),
      waitForText('can’t open its data'),
    ],
  });
});

test('data of a newer version', async ({captureScenes}) => {
  await captureScenes({
    updateRequired: [
      waitForText('Welcome to Poppyseed'),
      restartWithScript(storeNewerFormatVersion),
      waitForText('Update Poppyseed'),
    ],
  });
});
