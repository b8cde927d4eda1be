const CHINA_CALLING_CODE = '+86';

/** The first match wins: 1349 belongs to China Telecom, and the rest of 134 to China Mobile. */
const CARRIER_MAILBOXES = [
  { domain: '189.cn', prefixPattern: /^1(33|349|49|53|7[37]|8[019]|9[0139])/ },
  { domain: '139.com', prefixPattern: /^1(3[4-9]|4[78]|5[012789]|7[28]|8[23478]|9[578])/ },
  { domain: 'wo.cn', prefixPattern: /^1(3[012]|4[56]|5[56]|66|7[56]|8[56]|96)/ },
];

/** Returns the email address that reaches an E.164 `phoneNumber`, or null if none is known. */
export function getCarrierAddress(
  phoneNumber: string,
  smsGatewayDomain: string | undefined,
): string | null {
  if (!phoneNumber.startsWith(CHINA_CALLING_CODE)) {
    return smsGatewayDomain ? `${phoneNumber}@${smsGatewayDomain}` : null;
  }
  const nationalNumber = phoneNumber.slice(CHINA_CALLING_CODE.length);
  const domain =
    smsGatewayDomain ??
    CARRIER_MAILBOXES.find(({ prefixPattern }) => prefixPattern.test(nationalNumber))?.domain;
  return domain ? `${nationalNumber}@${domain}` : null;
}
