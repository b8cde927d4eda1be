/** The options of `openPhone` for a phone that has the location permission. */
export function locatePhone(location = 'garden') {
  return { previewSettings: { location, permissionStatuses: { location: 'granted' } } };
}

export async function pressAlarmButton(phone, label = 'alarms.fixedButton') {
  await phone.getControl('button', label).hover();
  await phone.page.mouse.down();
}

/** Holds the fixed button until `expectedText` appears. */
export async function holdAlarmButton(phone, expectedText = 'alarms.headlines.raised') {
  await pressAlarmButton(phone);
  await phone.waitForText(expectedText);
  await phone.page.mouse.up();
}

export function getMapPage(phone) {
  return phone.page
    .getByTitle(phone.t('maps.title'), { exact: true })
    .filter({ visible: true })
    .last()
    .contentFrame();
}
