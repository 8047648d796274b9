import { readDays } from '@/domain/journalCsv/readDays';
import { readTable } from '@/domain/journalCsv/readTable';
import { assignRole } from '@/domain/journalCsv/columnRoles';

import { readCsv, readValues, TODAY } from './readCsv';

describe('columns', () => {
  test('biceps is the arm', async () => {
    const values = await readValues('Date,Biceps (cm)\n2025-05-02,31');
    expect(values).toEqual([{ date: '2025-05-02', armCm: 31 }]);
  });

  test.each(['Fat mass (kg)', 'Optimal weight (kg)', 'Weight trend', 'Weight (st)'])(
    'asks instead of taking "%s" as the weight',
    async (name) => {
      const result = await readCsv(`Date,${name},Waist (cm)\n2025-05-02,25,84`);
      expect(result).toEqual({ status: 'needsColumns', roles: ['date', null, 'waistCm'] });
    },
  );

  test('ignores similar names beside the weight', async () => {
    const values = await readValues('Date,Optimal weight (kg),Weight (kg)\n2025-05-02,65,71');
    expect(values).toEqual([{ date: '2025-05-02', weightKg: 71 }]);
  });

  test('asks when two columns match the same role', async () => {
    const result = await readCsv('Date,Weight,Body weight\n2025-05-02,71,72');
    expect(result).toEqual({ status: 'needsColumns', roles: ['date', null, null] });
  });

  test.each([
    ['unknown column names', 'Verlauf\nDatum;Gewicht (kg)\n20.05.2025;71,5'],
    ['no header', '20.05.2025;71,5 kg'],
  ])('imports a file with %s once the roles are given', async (_description, text) => {
    const options = { roles: ['date', 'weightKg'], answers: {}, today: TODAY };
    const { days } = await readDays(readTable(text).table, options);
    expect(days).toMatchObject([{ date: '2025-05-20', weightKg: 71.5 }]);
  });

  test('assigning a role removes it from its previous column', () => {
    expect(assignRole(['date', 'weightKg', null], 2, 'weightKg')).toEqual([
      'date',
      null,
      'weightKg',
    ]);
  });
});

describe('units', () => {
  test('asks for each dimension that has values without a unit', async () => {
    expect((await readCsv('Date,Weight,Waist\n2025-05-02,176,34')).questions).toEqual([
      { kind: 'mass', sample: '176' },
      { kind: 'length', sample: '34' },
    ]);
  });

  test('does not ask about a column without values', async () => {
    expect((await readCsv('Date,Weight (kg),Waist\n2025-05-02,71,0')).status).toBe('complete');
  });

  test('converts without rounding', async () => {
    const text = 'Date,Weight,Waist\n2025-05-02,176,33.3';
    const [day] = await readValues(text, { mass: 'lb', length: 'in' });
    expect(day.weightKg).toBeCloseTo(79.83225712, 10);
    expect(day.waistCm).toBeCloseTo(84.582, 10);
  });

  test('a unit in the cell overrides the header', async () => {
    const [day] = await readValues('Date,Weight (kg)\n2025-05-02,200 lbs');
    expect(day.weightKg).toBeCloseTo(90.718474, 10);
  });

  test.each(['Units: lb, in', 'Units: imperial'])('"%s" settles both units', async (title) => {
    const [day] = await readValues(`${title}\nDate,Weight,Waist\n2025-05-02,200,50`);
    expect(day).toMatchObject({ weightKg: expect.closeTo(90.718474, 10), waistCm: 127 });
  });

  test.each(['Goal: 70 kg', 'Weigh-in', 'Progress in May', 'From pounds to kilos'])(
    '"%s" settles no unit',
    async (title) => {
      const { questions } = await readCsv(`${title}\nDate,Weight,Waist\n2025-05-02,176,34`);
      expect(questions).toMatchObject([{ kind: 'mass' }, { kind: 'length' }]);
    },
  );
});
