import { createTestServices } from '../../../dev/node/test-services';
import { createBillFields, createTestLedger } from '../../../test/support/test-ledger';
import { saveBill } from '../../store/commands/expenses';
import { createPhotoRetainer, deleteUnusedPhotos, importPhoto } from './photos';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

let ledger, context, retainer, pickPhoto;

beforeEach(async () => {
  ledger = await createTestLedger();
  pickPhoto = jest.fn().mockResolvedValue({ status: 'picked', jpeg: JPEG });
  context = { store: ledger.store, services: createTestServices({ photoPicker: { pickPhoto } }) };
  retainer = createPhotoRetainer(ledger.store);
});

const listStoredPhotos = () => context.services.files.listFiles('photos');

async function addUnretainedPhoto() {
  const { fileName } = await importPhoto(context, 'library', retainer);
  retainer.release();
  return fileName;
}

describe('importPhoto', () => {
  test('stores the picked JPEG as photos/<uuid>.jpg', async () => {
    const { fileName } = await importPhoto(context, 'camera', retainer);

    const file = await context.services.files.openFile(`photos/${fileName}`);
    expect(fileName).toMatch(/^[\da-f-]{36}\.jpg$/);
    expect([...(await file.readBytes())]).toEqual([...JPEG]);
  });

  test.each(['cancelled', 'permission_denied'])('stores nothing when %s', async (status) => {
    pickPhoto.mockResolvedValue({ status });

    expect(await importPhoto(context, 'camera', retainer)).toEqual({ status });
    expect(await listStoredPhotos()).toEqual([]);
  });
});

describe('deleteUnusedPhotos', () => {
  test('deletes a photo that nothing refers to', async () => {
    await addUnretainedPhoto();

    await deleteUnusedPhotos(context, []);

    expect(await listStoredPhotos()).toEqual([]);
  });

  test('keeps a retained photo', async () => {
    const { fileName } = await importPhoto(context, 'library', retainer);

    await deleteUnusedPhotos(context, []);

    expect(await listStoredPhotos()).toEqual([fileName]);
  });

  test('keeps a photo until its last retainer is released', async () => {
    const { fileName } = await importPhoto(context, 'library', retainer);
    createPhotoRetainer(ledger.store).retain(fileName);
    retainer.release();

    await deleteUnusedPhotos(context, []);

    expect(await listStoredPhotos()).toEqual([fileName]);
  });

  test('keeps a photo in keptFileNames', async () => {
    const fileName = await addUnretainedPhoto();

    await deleteUnusedPhotos(context, [fileName]);

    expect(await listStoredPhotos()).toEqual([fileName]);
  });

  test('keeps a photo while one part of a shared expense refers to it', async () => {
    const photoFileNames = [await addUnretainedPhoto()];
    const unitIds = [ledger.addUnit(), ledger.addUnit()];
    const billId = ledger.addExpense({ unitIds, photoFileNames });
    ledger.run(saveBill, billId, createBillFields({ unitIds: [unitIds[1]], photoFileNames }));

    await deleteUnusedPhotos(context, []);

    expect(await listStoredPhotos()).toEqual(photoFileNames);
  });
});
