import { loadLiteRt } from "@litertjs/core";
import type { SkImage, SkRect, SkSurface } from "@shopify/react-native-skia";
import { Asset } from "expo-asset";

import sceneClassifierAsset from "../assets/models/scene-classifier.tflite";
import type { SceneModel } from "../lib/detection/modelRuntime";
import type { Services } from "../lib/services";
import { loadBrowserFileStore } from "./browserFileStore";
import { createBrowserImageConverter } from "./browserImages";
import { createBrowserKeyValueStore } from "./browserKeyValueStore";
import { browserTextRenderer } from "./browserTextRenderer";
import {
  createInlineExportRunner,
  createInlineStillRunner,
} from "./inlineExportRunner";
import { compileLiteRtModel } from "./liteRtModel";
import { createPreviewBilling } from "./previewBilling";
import { getParameter } from "./previewParameters";
import { seedPhotos } from "./seeding/seedPhotos";
import { createSimulatedCamera } from "./simulatedCamera";
import type { SubjectSelector } from "./subjectSelector";

async function readAssetBytes(assetId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  return new Uint8Array(await response.arrayBuffer());
}

async function loadModel(): Promise<SceneModel> {
  // Emscripten reads this global. LiteRT writes its start-up log to stderr.
  Object.assign(globalThis, { Module: { printErr: console.debug } });
  await loadLiteRt("/litert/");
  return compileLiteRtModel(await readAssetBytes(sceneClassifierAsset));
}

/** Each surface is its own WebGL context, so a `<Canvas>` needs a CPU copy. */
function snapshotSurface(surface: SkSurface, bounds: SkRect): SkImage {
  const textureImage = surface.makeImageSnapshot(bounds);
  const image = textureImage.makeNonTextureImage()!;
  textureImage.dispose();
  if (performance.getEntriesByName("first-frame").length === 0)
    performance.mark("first-frame");
  return image;
}

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: "image/*",
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export async function createPreviewServices(
  subjectSelector: SubjectSelector,
): Promise<Services> {
  const assetReader = { readAssetBytes };
  const exportRunner = createInlineExportRunner();
  const photoCount = getParameter("photoCount");
  // Precedes `loadBrowserFileStore`, which lists the stored files once.
  if (photoCount !== null)
    await seedPhotos(Number(photoCount), { assetReader, exportRunner });

  const isDiskFull = getParameter("disk") === "full";
  const fileStore = await loadBrowserFileStore(isDiskFull);
  const billing = await createPreviewBilling();

  return {
    analytics: {
      sendEvent: async (event) => console.info("Analytics event", event),
    },
    assetReader,
    // The preview has no Back button, as an iPhone has none.
    backButton: { interceptPress: () => () => undefined },
    billing,
    camera: createSimulatedCamera(fileStore, subjectSelector),
    deviceLibrary: {
      requestAddPermission: async () =>
        getParameter("libraryPermission") !== "denied",
      addPhoto: fileStore.downloadFile,
    },
    exportRunner,
    fileStore,
    imageConverter: createBrowserImageConverter(fileStore),
    imagePicker: {
      async pickImage() {
        const file = await chooseFile();
        return file ? fileStore.createTemporaryFile(file) : null;
      },
      recoverPickedImage: async () => null,
    },
    keyValueStore: createBrowserKeyValueStore(isDiskFull),
    maximumDrawablePixelCount: Infinity,
    modelRuntime: { loadModel },
    shareSheet: {
      async sharePhotos(uris) {
        for (const uri of uris) await fileStore.downloadFile(uri);
      },
    },
    snapshotSurface,
    stillRunner: createInlineStillRunner(),
    systemLinks: {
      openAppSettings: async () => alert("A phone opens its settings here."),
      openSubscriptionManagement: async () =>
        alert("A phone opens the store's subscriptions here."),
      openPrivacyPolicy: async () =>
        alert("A phone opens the publisher's privacy policy here."),
      openStoreTerms: async () =>
        alert("A phone opens the store's terms here."),
    },
    textRenderer: browserTextRenderer,
    thermalMonitor: {
      isStateSerious: () => getParameter("thermal") === "serious",
      addStateListener: () => () => undefined,
    },
  };
}
