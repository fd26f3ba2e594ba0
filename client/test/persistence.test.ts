import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { migration, storedCollection, storedValue } from '../stores/persistence';

const format = {
  key: 'note',
  version: 3,
  schema: z.object({ id: z.string(), lines: z.array(z.string()), starred: z.boolean() }),
  migrations: {
    1: migration({ text: z.string() }, ({ text }) => ({ lines: text.split('\n') })),
    2: migration({}, () => ({ starred: false })),
  },
};

const put = (key, version, data) => AsyncStorage.setItem(key, JSON.stringify({ version, data }));
const note = (id) => ({ id, lines: ['a', 'b'], starred: false });

test('each earlier version is brought up to date, and a damaged one costs no other', async () => {
  await put('note.1', 1, { id: '1', text: 'a\nb' });
  await put('note.2', 2, { id: '2', lines: ['a', 'b'] });
  await put('note.3', 3, note('3'));
  await put('note.4', 1, { id: '4', text: 7 });
  expect(await storedCollection(format).readAll()).toEqual(['1', '2', '3'].map(note));
});

test('a value of a later version is not written over, but can be deleted', async () => {
  await put('note', 4, { title: 'later' });
  const stored = storedValue(format);
  expect(await stored.read()).toBeNull();
  await stored.write(note('1'));
  expect(JSON.parse(await AsyncStorage.getItem('note')).data).toEqual({ title: 'later' });
  await stored.remove();
  await stored.write(note('1'));
  expect(await stored.read()).toEqual(note('1'));
});

test('an item of a later version is not written over, and others are saved beside it', async () => {
  await put('note.1', 4, { id: '1', title: 'later' });
  const stored = storedCollection(format);
  expect(await stored.readAll()).toEqual([]);
  await stored.write(note('1'));
  await stored.write(note('2'));
  expect(await stored.readAll()).toEqual([note('2')]);
  expect(JSON.parse(await AsyncStorage.getItem('note.1')).version).toBe(4);
});
