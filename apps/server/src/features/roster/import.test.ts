import { createOffice } from '@homeward/test/server/money-factories';
import { importRoster } from '@homeward/test/server/roster-factories';
import { startTestServer } from '@homeward/test/server/test-server';

const HEADER = '房屋,建筑面积,业主姓名,手机号';
const WANG = { name: '王芳', phoneNumber: '+8613700000001' };
const LI = { name: '李强', phoneNumber: '+8613700000002' };

const server = await startTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

function importRows(...rows) {
  return importRoster(office, [HEADER, ...rows]);
}

async function searchResidences(search = '101') {
  return (await office.getAsAdmin(`/roster/residences?search=${search}`)).items;
}

it('reads separate address columns between title rows and a total', async () => {
  await importRoster(office, [
    '2027年业主名册',
    '',
    '序号,楼栋,单元,房号,建筑面积（㎡）,产权人,联系电话',
    '1,01号楼,１单元,0101室,89.50㎡,王芳,137-0000-0001',
    '合计,,,,89.50,,',
    '制表人：李会计',
  ]);

  expect(await searchResidences('1-1-101')).toMatchObject([
    { floorAreaHundredths: 8950, owners: [WANG] },
  ]);
});

it('merges co-owners and duplicate rows that spell the room differently', async () => {
  await importRows(
    '1-1-101,89.5,王芳,13700000001',
    '1栋1单元101室,,李强,13700000002',
    '１幢１单元１０１,89.50,王芳,+86 137 0000 0001',
  );

  expect(await searchResidences()).toMatchObject([{ owners: [WANG, LI] }]);
});

it.each([
  ['王芳、李强', '13700000001/13700000002', [WANG, LI]],
  ['王芳、李强', '13700000001', [WANG, { ...WANG, name: '李强' }]],
  ['王芳', '13700000001 13700000002', [WANG, { ...LI, name: '王芳' }]],
  ['王芳 李强', '13700000001 13700000002', [WANG, LI]],
  ['王芳', '13700000001.0', [WANG]],
  ['王芳', '无', [{ ...WANG, phoneNumber: null }]],
  ['王芳', '0571-88886666', [{ ...WANG, phoneNumber: null }]],
  ['王芳', '（010）6666 8888转12', [{ ...WANG, phoneNumber: null }]],
  ['王芳', '88886666 13700000001', [WANG]],
  ['王芳、李强', '88886666/13700000002', [{ ...WANG, phoneNumber: null }, LI]],
  ['空置', '', []],
])('reads the names %j with the numbers %j', async (names, numbers, expectedOwners) => {
  await importRows(`1-1-101,89.5,${names},${numbers}`);

  expect(await searchResidences()).toMatchObject([{ owners: expectedOwners }]);
});

it.each([
  ['102,90,李强,', 'invalidAddress', '房屋'],
  ['1-102,90,李强,', 'invalidAddress', '房屋'],
  ['1栋1单元,90,李强,', 'invalidAddress', '房屋'],
  ['1-1-10?2,90,李强,', 'invalidAddress', '房屋'],
  [',90,李强,', 'missingValue', '房屋'],
  [',,李强,', 'missingValue', '房屋'],
  ['1-1-102,九十,李强,', 'invalidFloorArea', '建筑面积'],
  ['1-1-101,90,李强,', 'conflictingFloorArea', '建筑面积'],
  ['1-1-102,90,李强,1.37E+10', 'invalidPhoneNumber', '手机号'],
  ['1-1-102,90,李强,1370000000', 'invalidPhoneNumber', '手机号'],
  ['1-1-102,90,,13700000002', 'missingValue', '业主姓名'],
  ['1-1-102,90,甲、乙、丙,13700000001/13700000002', 'unpairedOwners', '手机号'],
  ['1-1-101,,甲、乙、丙、丁、戊、己、庚、辛、壬、癸,', 'tooManyOwners', '房屋'],
])('reports the row %j as %s', async (row, cause, columnName) => {
  const report = await importRows('1-1-101,89.5,王芳,13700000001', row);

  expect(report.problems).toMatchObject([{ rowNumber: 3, cause, columnName }]);
});

it('reads the unit from a room cell beside a building column', async () => {
  await importRoster(office, ['楼栋,房号,业主', '7,2-101,王芳']);

  expect(await searchResidences('7-2-101')).toHaveLength(1);
});

describe('an address without a unit', () => {
  it.each([
    ['房屋,业主', '7栋101室,王芳'],
    ['楼栋,房号,业主', '7,101,王芳'],
  ])('gets unit 1 in a new building, with the columns %s', async (header, row) => {
    await importRoster(office, [header, row]);

    expect(await searchResidences('7-1-101')).toHaveLength(1);
  });

  it("gets the building's only unit", async () => {
    await importRows('6栋101,,王芳,');

    expect(await searchResidences('6-2-101')).toHaveLength(1);
  });

  it('is a problem when later rows give the building several units', async () => {
    const report = await importRows('7栋101,,王芳,', '7-1-102,,李强,', '7-2-102,,李强,');

    expect(report.problems).toMatchObject([{ rowNumber: 2, cause: 'invalidAddress' }]);
  });
});

it('creates no building when a row has a problem', async () => {
  await importRows('1-1-101,89.5,王芳,13700000001', '1-1-102,0,,');

  expect((await office.getAsAdmin('/roster/buildings')).items).toMatchObject([{ name: '6' }]);
});

it('applies a file once when it is imported twice concurrently', async () => {
  const rows = ['1-1-101,89.5,王芳,13700000001', '1-1-101,,李强,'];

  const reports = await Promise.all([importRows(...rows), importRows(...rows)]);

  const outcomes = reports.flatMap((report) => report.outcomes).map(({ outcome }) => outcome);
  expect(outcomes.sort()).toEqual(['added', 'unchanged']);
});

it('replaces the owners of a residence that the file lists', async () => {
  await importRows('1-1-101,89.5,王芳,13700000001');

  await importRows('1-1-101,90,李强,13700000002');

  expect(await searchResidences()).toMatchObject([{ floorAreaHundredths: 9000, owners: [LI] }]);
});

it.each(['1-1-101,,,', '1-1-101,,王芳,'])('keeps the values that %j leaves empty', async (row) => {
  await importRows('1-1-101,89.5,王芳,13700000001');

  await importRows(row);

  expect(await searchResidences()).toMatchObject([{ floorAreaHundredths: 8950, owners: [WANG] }]);
});

it('shows a bill whose registered owner has no phone number', async () => {
  await importRows('6-2-1203,,王芳,');

  const bill = await office.getBill(await office.issueBill());

  expect(bill.owners).toEqual([{ name: '王芳', phoneNumber: null }]);
});
