import { parseFiscalQrCode } from './parseFiscalQrCode';

function createGermanCode(processData, endTime = '2026-10-27T11:00:05.000Z') {
  return `V0;K1;Kassenbeleg-V1;${processData};7;15;2026-06-27T11:00:00.000Z;${endTime};a;b;c;d`;
}

describe('parseFiscalQrCode', () => {
  it.each([
    ['Portugal', 'A:500000000*B:999999990*C:PT*D:FS*F:20261027*N:0.62*O:10.88*Q:ab12', 'EUR'],
    ['Ukraine', 'https://tax.example/check?id=7&date=20261027&time=1405&fn=30&sm=10.88', 'UAH'],
    ['Russia', 't=20261027T1059&s=10.88&fn=7380000000000001&i=12&fp=34&n=1', 'RUB'],
    ['Bulgaria', '50000001*000042*2026-10-27*14:05:00*10.88', 'EUR'],
    ['Germany', createGermanCode('Beleg^8.50_3.38_0.00_0.00_-1.00^10.88:Bar'), 'EUR'],
  ])('reads a code from %s', (_, code, currency) => {
    expect(parseFiscalQrCode(code)).toEqual({ date: '2026-10-27', amount: 1088, currency });
  });

  it('reads a Bulgarian total from before 2026 as leva', () => {
    expect(parseFiscalQrCode('50000001*000042*2025-12-31*14:05:00*10.88').currency).toBe('BGN');
  });

  it('reads a total without decimals', () => {
    expect(parseFiscalQrCode('t=20261027T1059&s=4100&fn=1').amount).toBe(410_000);
  });

  it.each([
    ['2026-12-14T23:30:00.000Z', '2026-12-15'],
    ['2026-12-14T22:30:00.000Z', '2026-12-14'],
    ['2026-07-14T22:30:00.000Z', '2026-07-15'],
  ])('converts the UTC time %s of a German code to the local date', (endTime, expected) => {
    const code = createGermanCode('Beleg^5.00_0.00_0.00_0.00_0.00^5.00:Bar', endTime);

    expect(parseFiscalQrCode(code).date).toBe(expected);
  });

  it.each([
    ['empty text', ''],
    ['an ordinary address', 'https://shop.example/survey?date=20261027'],
    ['an impossible date', 'A:500000000*F:20260231*O:10.88'],
    ['a missing total', 'A:500000000*F:20261027'],
    ['a malformed total', 't=20261027T1059&s=1e3&fn=1'],
    ['a total past the limit', 't=20261027T1059&s=10000000.00&fn=1'],
    ['a refund', createGermanCode('Beleg^-5.00_0.00_0.00_0.00_0.00^-5.00:Bar')],
    ['a training receipt', createGermanCode('AVTraining^5.00_0.00_0.00_0.00_0.00^5.00:Bar')],
    ['malformed gross amounts', createGermanCode('Beleg^5.00__.^5.00:Bar')],
  ])('returns null for %s', (_, code) => {
    expect(parseFiscalQrCode(code)).toBeNull();
  });
});
