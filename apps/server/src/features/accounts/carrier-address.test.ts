import { getCarrierAddress } from './carrier-address';

it.each([
  ['+8613800138000', '13800138000@139.com'],
  ['+8618900000000', '18900000000@189.cn'],
  ['+8613490000000', '13490000000@189.cn'],
  ['+8618600000000', '18600000000@wo.cn'],
  ['+8619200000000', null],
  ['+85251234567', null],
])('maps %s to %s', (phoneNumber, expectedAddress) => {
  expect(getCarrierAddress(phoneNumber, undefined)).toBe(expectedAddress);
});

it('prefers the SMS gateway when one is configured', () => {
  expect(getCarrierAddress('+8613800138000', 'sms.example')).toBe('13800138000@sms.example');
});
