import fc from 'fast-check';

import { mapNamedRecords } from './namedRecordMapping';
import { getNameKey } from './text';

const records = fc
  .tuple(
    fc.shuffledSubarray(['1', '2', '3', '4', '5', '6'], { minLength: 4, maxLength: 4 }),
    fc.shuffledSubarray(['Ane', 'Ane 2', 'Jon', 'Marta', 'Mar 2', 'Maria'], { maxLength: 4 }),
  )
  .map(([ids, names]) => names.map((name, index) => ({ id: ids[index], name })));

test('distinct records stay distinct, under unique names within the limit', () => {
  fc.assert(
    fc.property(records, records, (fileRecords, phoneRecords) => {
      const { phoneIds, additions } = mapNamedRecords(fileRecords, phoneRecords, 5);

      const merged = [...phoneRecords, ...additions];
      expect(new Set(phoneIds.values()).size).toBe(fileRecords.length);
      expect(new Set(merged.map(({ name }) => getNameKey(name))).size).toBe(merged.length);
      expect(merged.filter(({ name }) => name.length > 5)).toEqual([]);
    }),
  );
});

test('mapping again after the additions gives the same ids and adds nothing', () => {
  fc.assert(
    fc.property(records, records, (fileRecords, phoneRecords) => {
      const { phoneIds, additions } = mapNamedRecords(fileRecords, phoneRecords, 5);

      const mapping = mapNamedRecords(fileRecords, [...phoneRecords, ...additions], 5);

      expect(mapping).toEqual({ phoneIds, additions: [], numberedNames: [] });
    }),
  );
});
