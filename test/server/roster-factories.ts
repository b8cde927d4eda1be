/** Applies a CSV roster, and resolves with the import's report. */
export async function importRoster({ admin, compound }, lines: string[]) {
  const path = `${compound.path}/imports/roster?mode=apply`;
  return (await admin.uploadFile(path, Buffer.from(lines.join('\n')))).body;
}
