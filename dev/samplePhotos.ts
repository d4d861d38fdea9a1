import { Asset } from "expo-asset";

import type { SceneId } from "../lib/catalog/scenes";
import event1 from "./sample-photos/event-1.jpg";
import food1 from "./sample-photos/food-1.jpg";
import food2 from "./sample-photos/food-2.jpg";
import food3 from "./sample-photos/food-3.jpg";
import general1 from "./sample-photos/general-1.jpg";
import general2 from "./sample-photos/general-2.jpg";
import night1 from "./sample-photos/night-1.jpg";
import night2 from "./sample-photos/night-2.jpg";
import pet1 from "./sample-photos/pet-1.jpg";
import pet2 from "./sample-photos/pet-2.jpg";
import pet3 from "./sample-photos/pet-3.jpg";
import portrait1 from "./sample-photos/portrait-1.jpg";
import portrait2 from "./sample-photos/portrait-2.jpg";
import street1 from "./sample-photos/street-1.jpg";
import street2 from "./sample-photos/street-2.jpg";
import travel1 from "./sample-photos/travel-1.jpg";
import travel2 from "./sample-photos/travel-2.jpg";
import travel3 from "./sample-photos/travel-3.jpg";
import travel4 from "./sample-photos/travel-4.jpg";

/** Each name starts with the `SceneId` of its photo. */
export const SAMPLES = {
  "food-1": { assetId: food1, description: "Tempura" },
  "food-2": { assetId: food2, description: "Pizza" },
  "food-3": { assetId: food3, description: "Small plates in dim light" },
  "travel-1": { assetId: travel1, description: "Mountain lake" },
  "travel-2": { assetId: travel2, description: "Fishing boats on a beach" },
  "travel-3": { assetId: travel3, description: "Yellow palace" },
  "travel-4": { assetId: travel4, description: "Junks in a hazy bay" },
  "pet-1": { assetId: pet1, description: "Kitten" },
  "pet-2": { assetId: pet2, description: "Backlit dog on a beach" },
  "pet-3": { assetId: pet3, description: "Small dog in flat light" },
  "portrait-1": { assetId: portrait1, description: "Two women in harsh sun" },
  "portrait-2": { assetId: portrait2, description: "Costumed dancer" },
  "night-1": { assetId: night1, description: "Market under lamps" },
  "night-2": { assetId: night2, description: "Lit bridge" },
  "street-1": { assetId: street1, description: "Brownstones at sunset" },
  "street-2": { assetId: street2, description: "Hill town under clouds" },
  "event-1": { assetId: event1, description: "Fan dancers in a hall" },
  "general-1": { assetId: general1, description: "Flowers on a pink wall" },
  "general-2": { assetId: general2, description: "Backlit window" },
};

export type SampleName = keyof typeof SAMPLES;

export const SAMPLE_NAMES = Object.keys(SAMPLES) as SampleName[];

export function getSampleSceneId(sampleName: SampleName): SceneId {
  return sampleName.split("-")[0] as SceneId;
}

export function getSampleUri(sampleName: SampleName): string {
  return Asset.fromModule(SAMPLES[sampleName].assetId).uri;
}
