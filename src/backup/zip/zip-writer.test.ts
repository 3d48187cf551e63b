import { writeZip } from './zip-writer';

test('an archive with more entries than its directory can count is refused', async () => {
  const inputs = Array.from({ length: 65_536 }, (_, index) => ({ name: `${index}`, chunks: [] }));

  await expect(Array.fromAsync(writeZip(inputs, new Date('2025-03-15')))).rejects.toThrow(
    'too many receipt photos',
  );
});
