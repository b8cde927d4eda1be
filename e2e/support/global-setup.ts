import sharp from 'sharp';
import { buildGateUnit } from '../../dev/gate-unit-build';
import { VISITOR_SVG } from '../../dev/pictures/visitor';
import { startPreviewServer } from '../../dev/preview-server';
import { createMigratedDatabase } from '../../test/server/template-database';
import { CAMERA_FILE_PATH } from './camera-file';
import { writeScreenshotIndex } from './screenshot-index';

/** Builds the gate unit and the preview, and migrates the template database that each test clones. */
export default async function setUpRun() {
  const [previewServer] = await Promise.all([startPreviewServer(), buildGateUnit()]);
  process.env.PREVIEW_URL = previewServer.url;
  await sharp(Buffer.from(VISITOR_SVG)).jpeg().toFile(CAMERA_FILE_PATH);

  const templateDatabase = await createMigratedDatabase();
  process.env.TEMPLATE_DATABASE_NAME = templateDatabase.name;

  return async () => {
    await previewServer.stop();
    await templateDatabase.drop();
    await writeScreenshotIndex();
  };
}
