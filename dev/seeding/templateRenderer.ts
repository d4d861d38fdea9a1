import { limitLongEdge } from "../../lib/imaging/size";
import type { Photo } from "../../lib/photos/photo";
import { getExportPolicy } from "../../lib/plan/planRules";
import { createStyleLoader } from "../../lib/rendering/styleLoader";
import { createExportJob } from "../../lib/save/exportJob";
import { writePhotoFiles } from "../../lib/save/writePhotoFiles";
import type { Services } from "../../lib/services";
import { loadBrowserFileStore } from "../browserFileStore";
import { createCanvasContext, encodeJpeg, loadBitmap } from "../browserImages";
import { getParameter } from "../previewParameters";
import { getSampleUri } from "../samplePhotos";
import type { PhotoTemplate } from "./photoTimeline";

const SOURCE_LONG_EDGE = Number(getParameter("photoLongEdge") ?? 1024);
const SOURCE_JPEG_QUALITY = 0.92;
/** Outside `SOURCE_DIRECTORY`, where the app would recover it after a reload. */
const SOURCE_PATH = "seeding/source.jpg";

export type RenderingServices = Pick<Services, "assetReader" | "exportRunner">;

interface TemplateRenderer {
  /** Writes the files of `template`, replacing those of an earlier run. */
  renderTemplate(template: PhotoTemplate): Promise<Photo>;
}

async function createSource({
  sampleName,
  blurRadius = 0,
}: PhotoTemplate): Promise<Blob> {
  const bitmap = await loadBitmap(getSampleUri(sampleName));
  const { width, height } = limitLongEdge(bitmap, SOURCE_LONG_EDGE);
  const context = createCanvasContext({ width, height });
  // The blur fades the image's edges, so they are drawn outside the canvas.
  const margin = (3 * blurRadius) / width;
  context.filter = `blur(${blurRadius}px)`;
  context.imageSmoothingQuality = "high";
  context.drawImage(
    bitmap,
    -margin * width,
    -margin * height,
    (1 + 2 * margin) * width,
    (1 + 2 * margin) * height,
  );
  bitmap.close();
  return encodeJpeg(context, SOURCE_JPEG_QUALITY);
}

export async function loadTemplateRenderer({
  assetReader,
  exportRunner,
}: RenderingServices): Promise<TemplateRenderer> {
  const fileStore = await loadBrowserFileStore(false);
  const styleLoader = createStyleLoader(assetReader);

  return {
    async renderTemplate(template) {
      const { sampleName, styleId, blurRadius = 0 } = template;
      const job = createExportJob(
        {
          id: `${sampleName}-${styleId}-${blurRadius}`,
          source: "camera",
          renderSettings: { styleId, aspectRatio: null },
          pressedAt: new Date(),
        },
        0,
        { exportPolicy: getExportPolicy("pro", false), usageDate: null },
      );
      await fileStore.moveFile(
        fileStore.createTemporaryFile(await createSource(template)),
        SOURCE_PATH,
      );
      const photo = await writePhotoFiles(
        // Only a job with a `burstId` gets a `sharpness`.
        { ...job, burstId: job.id, sourcePath: SOURCE_PATH },
        await styleLoader.loadStyle(styleId),
        { exportRunner, fileStore },
      );
      await fileStore.deleteFile(fileStore.resolveUri(SOURCE_PATH));
      return photo;
    },
  };
}
