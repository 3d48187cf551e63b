import { createTestServices } from '../../../dev/node/test-services';
import { shareTemporaryFile, TEMPORARY_DIRECTORY } from './temporary-files';

test('the file is still readable after the share resolves', async () => {
  const services = createTestServices();
  await shareTemporaryFile(services, 'first.csv', [Buffer.from('a,b')]);

  const file = await services.files.openFile(services.recorded.sharedPaths[0]);
  expect(Buffer.from(await file.readBytes()).toString()).toBe('a,b');
});

test('the directory keeps only the latest file', async () => {
  const services = createTestServices();
  await shareTemporaryFile(services, 'first.csv', [Buffer.from('1')]);
  await shareTemporaryFile(services, 'second.csv', [Buffer.from('2')]);

  expect(await services.files.listFiles(TEMPORARY_DIRECTORY)).toEqual(['second.csv']);
});
